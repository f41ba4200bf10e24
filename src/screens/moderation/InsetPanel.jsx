import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';

export function InsetPanel({children}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors.background}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm, padding: spacing.md, borderRadius: radii.field},
});
