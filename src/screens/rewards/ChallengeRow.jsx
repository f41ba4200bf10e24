import {StyleSheet, View} from 'react-native';
import {Button, ProgressBar, Row, Text, Touchable} from '../../components/ui';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useClaimChallenge} from '../../hooks/useRewards';
import {spacing} from '../../theme';
import {formatCoins} from '../../utils/draws';
import {ClaimAnimation} from './ClaimAnimation';
import {RewardBadge} from './RewardBadge';
import {RewardTile} from './RewardTile';

const ILLUSTRATIONS_BY_ACTION = {
  open_app: 'wavingHand',
  view_events: 'eyes',
  favorite: 'heart',
  join: 'tickets',
  share_event: 'link',
};

export function ChallengeRow({challenge}) {
  const openTab = useOpenTab();
  const claim = useClaimChallenge(challenge.id);
  const {title, count, target, reward} = challenge;
  const isComplete = count >= target;
  const isClaimed = challenge.claimedAt !== null;

  const content = (
    <Row style={styles.row}>
      <RewardTile illustration={ILLUSTRATIONS_BY_ACTION[challenge.action]} />
      <View style={styles.progress}>
        <Row gap={spacing.xs} isWrapping style={styles.labels}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {count}/{target}
          </Text>
        </Row>
        <ProgressBar
          label={title}
          progress={count / target}
          color={isClaimed ? 'successText' : 'accent'}
        />
      </View>
      <View style={styles.trailing}>
        {isComplete && !isClaimed ? (
          <Button
            label={`Claim ${reward}`}
            aria-label={`Claim ${formatCoins(reward)} for ${title}`}
            variant="accent"
            isSmall
            isPending={claim.isPending}
            onPress={() => claim.mutate()}
          />
        ) : (
          <RewardBadge reward={reward} isDone={isClaimed} />
        )}
      </View>
      {claim.isSuccess && <ClaimAnimation reward={reward} />}
    </Row>
  );

  if (isComplete) {
    return content;
  }
  return (
    <Touchable
      aria-label={`${title}, ${count} of ${target}, pays ${formatCoins(reward)}`}
      accessibilityHint="Opens Discover"
      onPress={() => openTab('Discover')}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  progress: {flex: 1, gap: spacing.sm},
  labels: {justifyContent: 'space-between'},
  title: {flexShrink: 1},
  // As wide as the Claim button, so that all progress bars have one length.
  trailing: {minWidth: 92, maxWidth: '40%', alignItems: 'flex-end'},
});
