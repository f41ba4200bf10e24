import {StyleSheet} from 'react-native';
import {
  Card,
  ListSkeleton,
  QueryScrollView,
  SectionTitle,
  Text,
} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useChallenges} from '../../hooks/useRewards';
import {CURRENT_USER_KEY} from '../../services/queryKeys';
import {spacing} from '../../theme';
import {formatDuration} from '../../utils/time';
import {ChallengeRow} from './ChallengeRow';
import {RewardTasksCard} from './RewardTasksCard';

export function ChallengesSegment() {
  const query = useChallenges();
  const now = useNow();
  useRefetchOnFocus(CURRENT_USER_KEY);

  return (
    <QueryScrollView
      query={query}
      skeleton={<ListSkeleton rowCount={5} imageSize={48} />}>
      {({items, resetsAt, profileTask, shareAppTask}) => (
        <>
          <SectionTitle title="Today" style={styles.firstTitle}>
            <Text variant="caption" color="textSecondary">
              {Date.parse(resetsAt) > now
                ? `Resets in ${formatDuration(Date.parse(resetsAt) - now)}`
                : 'Ended'}
            </Text>
          </SectionTitle>
          <Card style={styles.card}>
            {items.map(challenge => (
              <ChallengeRow key={challenge.id} challenge={challenge} />
            ))}
          </Card>
          <SectionTitle title="More ways to earn" />
          <RewardTasksCard
            profileTask={profileTask}
            shareAppTask={shareAppTask}
          />
        </>
      )}
    </QueryScrollView>
  );
}

const styles = StyleSheet.create({
  firstTitle: {marginTop: 0},
  card: {paddingVertical: spacing.sm},
});
