import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card, Illustration, ListRow} from '../../components/ui';
import {useLiveDraw} from '../../hooks/useLiveDraws';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatDrawStatus, formatEntries} from '../../utils/draws';
import {hasEnded} from '../../utils/eventTime';
import {joinDetails} from '../../utils/format';

/** The draw in Event manage: its live total, or the way to add one. */
export function ManagedDrawCard({event}) {
  const navigation = useNavigation();
  const now = useNow();
  const canAddDraw =
    event.status !== 'cancelled' && event.endAt && !hasEnded(event, now);

  if (!event.draw && !canAddDraw) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {event.draw ? (
        <LiveDrawRow drawId={event.draw.id} now={now} />
      ) : (
        <ListRow
          title="Add a prize draw"
          subtitle="People spend coins for a chance to win"
          leading={<Illustration name="gift" />}
          onPress={() => navigation.navigate('DrawSetup', {eventId: event.id})}
        />
      )}
    </Card>
  );
}

function LiveDrawRow({drawId, now}) {
  const navigation = useNavigation();
  const {data: draw} = useLiveDraw(drawId);
  const subtitle =
    draw &&
    joinDetails(
      formatEntries(draw.totalEntries),
      formatDrawStatus(draw, now).toLowerCase(),
    );

  return (
    <ListRow
      title={draw?.prize ?? 'Prize draw'}
      subtitle={subtitle}
      leading={<Illustration name="gift" />}
      onPress={() => navigation.navigate('DrawManage', {drawId})}
    />
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
});
