import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

export function Screen({background = 'background', style, ...props}) {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.screen, {backgroundColor: colors[background]}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
