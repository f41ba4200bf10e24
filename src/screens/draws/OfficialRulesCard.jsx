import {StyleSheet} from 'react-native';
import {Card, Divider, Field, Icon, ListRow, Text} from '../../components/ui';
import {WebPageRow} from '../../components/WebPageRow';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatVenueTime} from '../../utils/eventTime';
import {DetailRow} from './DetailRow';

export function OfficialRulesCard({
  draw,
  needsConsent,
  isChecked,
  hasError,
  onCheckedChange,
}) {
  const deadline = formatVenueTime(draw.closesAt, draw.timeZone, useNow());

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Official rules
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.summary}>
        One entry wins, picked at random, so your odds depend on the total at
        closing. No purchase is necessary, and you must be 18 or older. The
        operator of Hereabouts is the sponsor. Apple and Google are not involved
        in any way.
      </Text>
      <DetailRow label="Entries close" value={deadline} />
      <Divider style={styles.divider} />
      <WebPageRow
        title="Read the full rules"
        icon="document-text-outline"
        path="/draw-rules"
      />
      {needsConsent && (
        <>
          <Divider />
          <Field
            error={hasError && 'Check this box to enter.'}
            style={hasError && styles.error}>
            <ListRow
              role="checkbox"
              aria-checked={isChecked}
              title="I’m 18 or older and accept the rules"
              leading={
                <Icon
                  name={isChecked ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={hasError ? 'dangerText' : 'primary'}
                />
              }
              trailing={null}
              onPress={() => onCheckedChange(!isChecked)}
            />
          </Field>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  summary: {marginTop: spacing.xs, marginBottom: spacing.md},
  divider: {marginTop: spacing.md},
  error: {paddingBottom: spacing.sm},
});
