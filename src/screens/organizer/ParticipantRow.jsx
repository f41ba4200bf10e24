import {StyleSheet, View} from 'react-native';
import {Avatar, Badge, Button, Row, Text, Touchable} from '../../components/ui';
import {useCheckIn} from '../../hooks/useParticipants';
import {sizes} from '../../theme';
import {formatWallClock} from '../../utils/time';

export function ParticipantRow({event, participant}) {
  const {userId, displayName, photoUrl, joinedAt, checkedInAt} = participant;
  const checkIn = useCheckIn(event.id, userId);
  const canCheckIn = event.status !== 'cancelled';

  return (
    <Row>
      <Avatar name={displayName} photoUrl={photoUrl} size={40} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          Joined {formatWallClock(joinedAt, 'MMM d')}
        </Text>
      </View>
      {checkedInAt && (
        <Touchable
          aria-label={`Checked in. Undo for ${displayName}`}
          disabled={!canCheckIn || checkIn.isPending}
          onPress={() => checkIn.mutate(false)}
          style={[styles.checkedIn, checkIn.isPending && styles.pending]}>
          <Badge label="Checked in" tone="success" icon="checkmark" />
        </Touchable>
      )}
      {!checkedInAt && canCheckIn && (
        <Button
          label="Check in"
          aria-label={`Check in ${displayName}`}
          variant="secondary"
          isSmall
          isPending={checkIn.isPending}
          onPress={() => checkIn.mutate(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
  checkedIn: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pending: {opacity: 0.5},
});
