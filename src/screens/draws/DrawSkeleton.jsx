import {StyleSheet, View} from 'react-native';
import {ListSkeleton, Skeleton} from '../../components/ui';
import {radii, spacing} from '../../theme';

export function DrawSkeleton() {
  return (
    <View style={styles.stack}>
      <ListSkeleton rowCount={1} />
      <Skeleton height={170} radius={radii.card} />
      <Skeleton height={120} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
});
