import {StyleSheet} from 'react-native';
import {FollowButton} from '../../components/community/FollowButton';
import {OrganizerLink} from '../../components/community/OrganizerLink';
import {Card} from '../../components/ui';
import {spacing} from '../../theme';

export function FollowingRow({organizer}) {
  return (
    <Card style={styles.card}>
      <OrganizerLink organizer={organizer} />
      {/* The key keeps a pending toggle out of a recycled row. */}
      <FollowButton
        key={organizer.id}
        organizer={{...organizer, isFollowing: true}}
        isSmall
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
