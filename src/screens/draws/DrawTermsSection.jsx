import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ConfirmSheet,
  Divider,
  Field,
  SectionTitle,
  Text,
} from '../../components/ui';
import {useDeleteDraw} from '../../hooks/useDraws';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {formatCoins, formatEntries} from '../../utils/draws';
import {formatVenueTime} from '../../utils/eventTime';
import {DetailRow} from './DetailRow';

export function DrawTermsSection({draw}) {
  const navigation = useNavigation();
  const now = useNow();
  const deletion = useDeleteDraw(draw.eventId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  // The live total can show a first entry before the draw is refetched.
  const isEditable = draw.management.isEditable && draw.totalEntries === 0;

  return (
    <>
      <SectionTitle title="Terms">
        {isEditable && (
          <Button
            label={draw.status === 'cancelled' ? 'Reopen' : 'Edit'}
            icon="create-outline"
            variant="secondary"
            isSmall
            onPress={() =>
              navigation.navigate('DrawSetup', {eventId: draw.eventId})
            }
          />
        )}
      </SectionTitle>
      <Card style={styles.card}>
        <DetailRow label="Entry cost" value={formatCoins(draw.entryCost)} />
        <DetailRow
          label="Limit per person"
          value={formatEntries(draw.maxEntriesPerUser)}
        />
        <DetailRow
          label="Closing time"
          value={formatVenueTime(draw.closesAt, draw.timeZone, now)}
        />
        <Divider style={styles.divider} />
        <Field label="How the winner collects">
          <Text>{draw.redemption.instructions}</Text>
        </Field>
      </Card>
      {isEditable && (
        <Button
          label="Remove draw"
          variant="dangerText"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {draw.status === 'open' && draw.totalEntries > 0 && (
        <Text variant="caption" color="textSecondary" isCentered>
          The terms are fixed now that people have entered.
        </Text>
      )}
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title="Remove this draw?"
        message="It disappears from your event. Nobody has entered, so there is nothing to refund."
        confirmLabel="Remove"
        isDestructive
        isPending={deletion.isPending}
        onConfirm={() =>
          deletion.mutate(undefined, {
            onSuccess: () => navigation.goBack(),
            onSettled: () => setIsConfirmingRemoval(false),
          })
        }
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  divider: {marginVertical: spacing.xs},
});
