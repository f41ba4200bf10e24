import {StyleSheet} from 'react-native';
import {
  Card,
  Divider,
  Illustration,
  ListRow,
  Notice,
} from '../../components/ui';
import {spacing} from '../../theme';
import {formatLocalDate} from '../../utils/time';
import {CheckDrawRow} from './CheckDrawRow';
import {RedemptionForm} from './RedemptionForm';

export function WinnerCard({draw}) {
  const {redeemedAt} = draw.redemption;
  return (
    <Card style={styles.card}>
      <ListRow
        title={draw.management.winnerName}
        subtitle={`Won with entry number ${draw.winningNumber}`}
        leading={<Illustration name="trophy" />}
      />
      {redeemedAt ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={`Prize collected on ${formatLocalDate(redeemedAt)}`}
        />
      ) : (
        <RedemptionForm drawId={draw.id} />
      )}
      <Divider style={styles.divider} />
      <CheckDrawRow drawId={draw.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  divider: {marginTop: spacing.lg},
});
