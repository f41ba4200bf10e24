import {StyleSheet} from 'react-native';
import {
  Badge,
  Card,
  Header,
  ListCard,
  ListRow,
  QueryScrollView,
  Screen,
  Text,
} from '../../components/ui';
import {useDraw} from '../../hooks/useDraws';
import {spacing} from '../../theme';
import {formatLocalDate} from '../../utils/time';
import {CheckDrawRow} from './CheckDrawRow';
import {DrawSkeleton} from './DrawSkeleton';
import {WinBanner} from './WinBanner';

export function PrizeCodeScreen({navigation, route}) {
  const query = useDraw(route.params.drawId);
  // A copy cached before the draw closed has no code yet.
  const draw = query.data?.viewer.isWinner ? query.data : undefined;

  return (
    <Screen>
      <Header title="Your prize" onBack={navigation.goBack} />
      <QueryScrollView
        query={{...query, data: draw}}
        skeleton={<DrawSkeleton />}>
        {({id, eventId, redemption}) => (
          <>
            <WinBanner draw={draw} />
            <Card style={styles.codeCard}>
              <Text variant="captionStrong" color="textSecondary">
                Prize code
              </Text>
              <Text
                variant="display"
                isCentered
                selectable
                aria-label={[...redemption.code].join(' ')}
                style={styles.code}>
                {redemption.code}
              </Text>
              {redemption.redeemedAt ? (
                <Badge
                  label={`Collected ${formatLocalDate(redemption.redeemedAt)}`}
                  tone="success"
                  icon="checkmark"
                />
              ) : (
                <Text variant="caption" color="textSecondary" isCentered>
                  Show it to the organizer, and to nobody else.
                </Text>
              )}
            </Card>
            <Card style={styles.instructionsCard}>
              <Text role="heading" variant="heading">
                How to collect
              </Text>
              <Text color="textSecondary" selectable>
                {redemption.instructions}
              </Text>
            </Card>
            <ListCard>
              <ListRow
                title="View the event"
                icon="calendar-outline"
                onPress={() => navigation.navigate('EventDetail', {eventId})}
              />
              <CheckDrawRow drawId={id} />
            </ListCard>
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  code: {fontSize: 34, lineHeight: 42, letterSpacing: 2},
  instructionsCard: {gap: spacing.xs},
});
