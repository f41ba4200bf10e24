import {StyleSheet, View} from 'react-native';
import {Button, Card, Illustration, Row, Text} from '../../components/ui';
import {useCountUp} from '../../hooks/useCountUp';
import {useNow} from '../../hooks/useNow';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../theme';
import {
  formatCoins,
  formatDrawStatus,
  formatEntries,
  getDrawStatus,
} from '../../utils/draws';
import {joinDetails} from '../../utils/format';

/** `action` is the props of the Button at the end, if there is one. */
export function DrawBanner({draw, entryCount, action}) {
  const now = useNow();
  const isNarrow = useIsNarrowWindow();
  const totalEntries = useCountUp(draw.totalEntries);
  const isOpen = getDrawStatus(draw, now) === 'open';

  return (
    <Card background="accentBackground" style={styles.card}>
      <Row>
        {!isNarrow && <Illustration name="gift" />}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {isOpen ? 'Win: ' : 'Prize: '}
            {draw.prize}
          </Text>
          <Text variant="caption" color="accentText" isTabular>
            {joinDetails(
              isOpen && `${formatCoins(draw.entryCost)} each`,
              formatEntries(totalEntries),
            )}
          </Text>
          <Text variant="caption" color="accentText">
            {joinDetails(
              formatDrawStatus(draw, now),
              isOpen && entryCount > 0 && `you have ${entryCount}`,
            )}
          </Text>
        </View>
        {action && <Button variant="accent" isSmall {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
  texts: {flex: 1},
});
