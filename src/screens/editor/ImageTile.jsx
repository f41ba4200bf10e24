import {StyleSheet, useWindowDimensions} from 'react-native';
import {Touchable} from '../../components/ui';
import {radii, spacing} from '../../theme';

const COLUMN_COUNT = 4;
const MAX_TILE_WIDTH = 110;

/** A button in the editor's four-column grid of images. */
export function ImageTile({style, ...props}) {
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const gapsWidth = (COLUMN_COUNT - 1) * spacing.sm;
  const width = Math.min(
    Math.floor((contentWidth - gapsWidth) / COLUMN_COUNT),
    MAX_TILE_WIDTH,
  );
  return <Touchable style={[styles.tile, {width}, style]} {...props} />;
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 0.8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.field,
  },
});
