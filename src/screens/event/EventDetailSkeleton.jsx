import {StyleSheet, View} from 'react-native';
import {Card, Skeleton} from '../../components/ui';
import {radii, spacing} from '../../theme';

export function EventDetailSkeleton() {
  return (
    <View style={styles.column}>
      <Skeleton height={200} radius={radii.card} />
      <Card style={styles.column}>
        <Skeleton width={84} height={26} />
        <Skeleton width="80%" height={24} />
        <Skeleton height={44} radius={radii.field} />
        <Skeleton height={44} radius={radii.field} />
        <Skeleton height={44} radius={radii.field} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.md},
});
