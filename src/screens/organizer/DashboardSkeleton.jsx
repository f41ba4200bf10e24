import {StyleSheet, View} from 'react-native';
import {Card, ListSkeleton, Row, Skeleton} from '../../components/ui';
import {radii, spacing} from '../../theme';

export function DashboardSkeleton() {
  return (
    <View style={styles.stack}>
      <Card style={styles.totals}>
        {[0, 1].map(rowIndex => (
          <Row key={rowIndex}>
            {[0, 1, 2].map(columnIndex => (
              <View key={columnIndex} style={styles.stat}>
                <Skeleton width={52} height={22} />
                <Skeleton width={68} height={12} />
              </View>
            ))}
          </Row>
        ))}
      </Card>
      <Card style={styles.stack}>
        <Skeleton width="50%" height={18} />
        <Skeleton height={96} radius={radii.field} />
      </Card>
      <ListSkeleton rowCount={2} imageSize={52} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  totals: {gap: spacing.xxl},
  stat: {flex: 1, alignItems: 'center', gap: spacing.sm},
});
