import {StyleSheet, View} from 'react-native';
import {ListSkeleton, Row, Skeleton} from '../../components/ui';
import {radii, spacing} from '../../theme';

export function EventManageSkeleton() {
  return (
    <View style={styles.stack}>
      <ListSkeleton rowCount={1} imageSize={96} />
      <Row gap={spacing.sm}>
        {[0, 1, 2, 3].map(index => (
          <Skeleton
            key={index}
            height={68}
            radius={radii.card}
            style={styles.tile}
          />
        ))}
      </Row>
      <ListSkeleton imageSize={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  tile: {flex: 1},
});
