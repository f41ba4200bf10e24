import {StyleSheet} from 'react-native';
import {Avatar, Button, Card, ListRow} from '../../components/ui';
import {useUnblockUser} from '../../hooks/useBlocks';
import {spacing} from '../../theme';
import {formatLocalDate} from '../../utils/time';

export function BlockedUserRow({user}) {
  const unblockUser = useUnblockUser();

  return (
    <Card style={styles.card}>
      <ListRow
        title={user.displayName}
        subtitle={`Blocked ${formatLocalDate(user.blockedAt)}`}
        leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock ${user.displayName}`}
            variant="secondary"
            isSmall
            isPending={unblockUser.isPending}
            onPress={() => unblockUser.mutate(user.id)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.md, paddingVertical: 2},
});
