import {StyleSheet, View} from 'react-native';
import {Card, ListSkeleton, Skeleton} from '../../components/ui';
import {radii, spacing} from '../../theme';

export function OrganizerProfileSkeleton() {
  return (
    <View style={styles.sections}>
      <Card style={styles.identity}>
        <Skeleton width={88} height={88} />
        <Skeleton width="55%" height={20} />
        <Skeleton width="80%" />
        <Skeleton height={44} radius={radii.button} />
      </Card>
      <ListSkeleton rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.md},
  identity: {alignItems: 'center', gap: spacing.md},
});
