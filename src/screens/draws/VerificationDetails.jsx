import {StyleSheet} from 'react-native';
import {Card, ExpandableRow, Field, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {formatRanges} from '../../utils/draws';

/** The inputs of the calculation, for someone who wants to repeat it elsewhere. */
export function VerificationDetails({draw, verification}) {
  const attemptIndex = verification.computed?.attemptIndex ?? 0;
  const valuesByLabel = {
    'Secret (seed)': draw.seed,
    'Fingerprint (SHA-256 of the seed)': verification.expectedSeedHash,
    Message: `${draw.id}:${draw.totalEntries}:${attemptIndex}`,
    'Voided numbers': formatRanges(draw.voidedRanges) || 'None',
    'Winning number': `HMAC-SHA256(seed, message) mod ${draw.totalEntries} + 1`,
  };

  return (
    <Card style={styles.card}>
      <ExpandableRow title="The calculation" icon="calculator-outline">
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <Field key={label} label={label} style={styles.field}>
            <Text variant="caption" isTabular selectable>
              {value}
            </Text>
          </Field>
        ))}
      </ExpandableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  field: {gap: 0, marginBottom: spacing.md},
});
