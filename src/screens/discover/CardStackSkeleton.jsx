import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card, Skeleton} from '../../components/ui';
import {radii, spacing} from '../../theme';

const HEIGHT_FRACTION = 0.62;

export function CardStackSkeleton() {
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <Card style={[styles.card, {height}]}>
      <Skeleton width={84} height={26} style={styles.badge} />
      <Skeleton width="40%" />
      <Skeleton width="85%" height={26} />
      <Skeleton width="60%" />
      <Skeleton width="50%" height={22} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: 20, borderRadius: radii.swipeCard},
  badge: {marginBottom: 'auto'},
});
