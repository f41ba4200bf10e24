import {StyleSheet} from 'react-native';
import {FollowButton} from '../../components/community/FollowButton';
import {Card, Notice, Row, Stat} from '../../components/ui';
import {useUnblockUser} from '../../hooks/useBlocks';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/format';
import {SocialLinks} from './SocialLinks';

export function OrganizerStatsCard({organizer}) {
  const unblockUser = useUnblockUser();
  const {rating, reviewCount, followerCount} = organizer;

  return (
    <Card style={styles.card}>
      <Row gap={spacing.xs}>
        <Stat
          label="Rating"
          value={rating?.toFixed(1) ?? 'New'}
          hasStar={rating !== null}
        />
        <Stat
          label={reviewCount === 1 ? 'Review' : 'Reviews'}
          value={formatCount(reviewCount)}
        />
        <Stat
          label={followerCount === 1 ? 'Follower' : 'Followers'}
          value={formatCount(followerCount)}
        />
      </Row>
      {organizer.isBlocked ? (
        <Notice
          tone="neutral"
          icon="ban-outline"
          message="You blocked this organizer, so their events are hidden."
          action={{
            label: 'Unblock',
            onPress: () => unblockUser.mutate(organizer.id),
          }}
        />
      ) : (
        <Row gap={spacing.sm} isWrapping style={styles.actions}>
          <FollowButton organizer={organizer} style={styles.follow} />
          <SocialLinks links={organizer.socialLinks} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  actions: {justifyContent: 'center'},
  follow: {flexGrow: 1, flexBasis: 136, minHeight: 44},
});
