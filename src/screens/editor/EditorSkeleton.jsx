import {StyleSheet, View} from 'react-native';
import {Row, Skeleton} from '../../components/ui';
import {radii, sizes, spacing} from '../../theme';

export function EditorSkeleton() {
  return (
    <View style={styles.form}>
      <Row gap={spacing.sm}>
        {[0, 1, 2].map(index => (
          <Skeleton key={index} width={80} height={100} radius={radii.field} />
        ))}
      </Row>
      {[0, 1, 2, 3].map(index => (
        <View key={index} style={styles.field}>
          <Skeleton width={72} height={12} />
          <Skeleton height={sizes.field} radius={radii.field} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.lg},
  field: {gap: spacing.sm},
});
