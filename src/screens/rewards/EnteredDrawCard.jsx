import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Badge, Card, Divider, ListRow, Photo} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {
  CANCEL_REASON_LABELS,
  formatDrawStatus,
  formatEntries,
  getDrawStatus,
} from '../../utils/draws';
import {formatNumber} from '../../utils/format';
import {formatWallClock} from '../../utils/time';
import {CheckDrawRow} from '../draws/CheckDrawRow';
import {DrawStats} from '../draws/DrawStats';

function describeOutcome(draw, now) {
  const {viewer} = draw;
  const status = getDrawStatus(draw, now);
  if (status === 'cancelled') {
    const label = `${formatNumber(viewer.coinsSpent)} refunded`;
    const subtitle = CANCEL_REASON_LABELS[draw.cancelReason];
    return {subtitle, badge: {label, tone: 'accent'}};
  }
  if (viewer.entryCount === 0) {
    return {subtitle: 'Your entries were voided', badge: {label: 'Voided'}};
  }
  if (status === 'drawn') {
    const date = formatWallClock(draw.closesAt, 'MMM d');
    return {
      subtitle: `${viewer.entryCount} of ${formatEntries(draw.totalEntries)} · drawn ${date}`,
      badge: viewer.isWinner
        ? {label: 'Won', tone: 'success', icon: 'trophy'}
        : {label: 'Not won'},
    };
  }
  return {
    subtitle: formatDrawStatus(draw, now),
    badge:
      status === 'open' ? {label: 'Open', tone: 'success'} : {label: 'Closed'},
  };
}

export function EnteredDrawCard({draw}) {
  const navigation = useNavigation();
  const {subtitle, badge} = describeOutcome(draw, useNow());
  const isUnresolved = draw.status === 'open' || draw.status === 'closed';

  function openDetails() {
    if (draw.viewer.isWinner) {
      navigation.navigate('PrizeCode', {drawId: draw.id});
    } else {
      navigation.navigate('EventDetail', {eventId: draw.eventId});
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={draw.prize}
        subtitle={subtitle}
        aria-label={`${draw.prize}, ${badge.label}, ${subtitle}`}
        leading={<Photo uri={draw.thumbnailUrl} size={52} />}
        trailing={<Badge {...badge} style={styles.badge} />}
        onPress={openDetails}
        style={styles.summary}
      />
      {isUnresolved && <DrawStats draw={draw} style={styles.stats} />}
      {draw.status === 'drawn' && (
        <>
          <Divider />
          <CheckDrawRow drawId={draw.id} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  summary: {paddingVertical: spacing.md},
  badge: {maxWidth: '36%'},
  stats: {marginBottom: spacing.md},
});
