import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes} from '../../theme';

/** A decorative rounded square that centers an icon or illustration. */
export function Tile({
  size = sizes.touchTarget,
  background = 'surfaceVariant',
  children,
}) {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
