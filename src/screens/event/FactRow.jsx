import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes} from '../../theme';

/** A tile and two lines of text. `children` sit at the end of the row. */
export function FactRow({tile, title, subtitle, children}) {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        <View
          aria-hidden
          style={[styles.tile, {backgroundColor: colors.surfaceVariant}]}>
          {tile}
        </View>
      }
      trailing={children}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, paddingVertical: 0},
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
