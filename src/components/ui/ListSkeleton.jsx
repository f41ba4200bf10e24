import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

/** Cards with an image and three lines, in the shape of a list's rows. */
export function ListSkeleton({rowCount = 4, imageSize = 84}) {
  return (
    <View style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} radius={radii.field} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={12} />
            <Skeleton width="85%" />
            <Skeleton width="60%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  lines: {flex: 1, gap: spacing.sm},
});
