import {StyleSheet} from 'react-native';
import {ListRow, Tile} from '../../components/ui';
import {sizes} from '../../theme';

/** A tile and two lines of text. `children` sit at the end of the row. */
export function FactRow({tile, title, subtitle, children}) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Tile>{tile}</Tile>}
      trailing={children}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, paddingVertical: 0},
});
