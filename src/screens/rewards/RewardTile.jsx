import {StyleSheet, View} from 'react-native';
import {Illustration} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes} from '../../theme';

export function RewardTile({illustration}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors.surfaceVariant}]}>
      <Illustration name={illustration} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
