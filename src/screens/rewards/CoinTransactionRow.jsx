import {StyleSheet} from 'react-native';
import {Card, ListRow, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {formatNumber, joinDetails} from '../../utils/format';
import {formatLocalDate} from '../../utils/time';
import {RewardTile} from './RewardTile';

const REASONS = {
  challenge: {label: 'Challenge', illustration: 'star'},
  profile: {label: 'Bonus', illustration: 'sparkles'},
  share_app: {label: 'Bonus', illustration: 'megaphone'},
  draw_entry: {label: 'Draw entry', illustration: 'tickets'},
  refund: {label: 'Refund', illustration: 'coin'},
};

export function CoinTransactionRow({transaction}) {
  const {amount, description, createdAt} = transaction;
  const {label, illustration} = REASONS[transaction.reason];
  const isCredit = amount > 0;

  return (
    <Card accessible style={styles.card}>
      <ListRow
        title={description}
        subtitle={joinDetails(
          label,
          formatLocalDate(createdAt, 'MMM d, h:mm a'),
        )}
        leading={<RewardTile illustration={illustration} />}
        trailing={
          <Text
            variant="heading"
            color={isCredit ? 'successText' : 'text'}
            isTabular>
            {isCredit ? '+' : '−'}
            {formatNumber(Math.abs(amount))}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2, paddingLeft: spacing.md},
});
