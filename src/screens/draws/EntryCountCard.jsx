import {StyleSheet, View} from 'react-native';
import {Card, Divider, IconButton, Row, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {formatCoins, formatOdds} from '../../utils/draws';
import {DetailRow} from './DetailRow';

export function EntryCountCard({draw, balance, count, maxCount, onChange}) {
  const cost = count * draw.entryCost;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.xs}>
        <View style={styles.texts}>
          <Text variant="heading">Entries</Text>
          <Text variant="caption" color="textSecondary">
            {formatCoins(draw.entryCost)} each, max&nbsp;
            {draw.maxEntriesPerUser}
          </Text>
        </View>
        <IconButton
          icon="remove"
          label="One entry fewer"
          disabled={count <= 1}
          onPress={() => onChange(count - 1)}
        />
        <Text
          variant="title"
          isCentered
          isTabular
          aria-live="polite"
          style={styles.count}>
          {count}
        </Text>
        <IconButton
          icon="add"
          label="One entry more"
          disabled={count >= maxCount}
          onPress={() => onChange(count + 1)}
        />
      </Row>
      <Divider style={styles.divider} />
      <DetailRow label="Cost" value={formatCoins(cost)} />
      <DetailRow
        label="Balance afterwards"
        value={formatCoins(balance - cost)}
      />
      <DetailRow label="Odds afterwards" value={formatOdds(draw, count)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  texts: {flex: 1},
  count: {minWidth: 36},
  divider: {marginVertical: spacing.xs},
});
