import {StyleSheet, View} from 'react-native';
import {Badge, Card, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme';
import {formatQuantity} from '../../utils/format';
import {formatWallClock} from '../../utils/time';

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 5;

function formatDay({date}) {
  return formatWallClock(`${date}T00:00`, 'MMM d');
}

/** `changePercent` compares with the period before; null if that had none. */
export function JoinsChart({days, changePercent}) {
  const {colors, isDark} = useTheme();
  const counts = days.map(day => day.joinCount);
  const maxCount = Math.max(1, ...counts);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);

  function getBarColor(count, index) {
    if (count === 0) {
      return colors.border;
    }
    if (index === counts.length - 1) {
      return colors.accent;
    }
    return isDark ? colors.textSecondary : colors.primary;
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          Joins, last {days.length} days
        </Text>
        {changePercent !== null && (
          <Badge
            label={`${changePercent > 0 ? '+' : ''}${changePercent}%`}
            tone={changePercent > 0 ? 'success' : 'neutral'}
          />
        )}
      </Row>
      <View
        accessible
        role="img"
        aria-label={days
          .map(day => `${formatDay(day)}: ${day.joinCount}`)
          .join(', ')}
        style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={days[index].date}
            style={[
              styles.bar,
              {
                height: (count / maxCount) * CHART_HEIGHT,
                backgroundColor: getBarColor(count, index),
              },
            ]}
          />
        ))}
      </View>
      <Row style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          {formatDay(days[0])}
        </Text>
        <Text variant="captionStrong">
          {formatQuantity(totalCount, 'join')}
        </Text>
        <Text variant="caption" color="textSecondary">
          Today
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  title: {flex: 1},
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
  },
  bar: {flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 6},
  axis: {justifyContent: 'space-between'},
});
