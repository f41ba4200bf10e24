import {StyleSheet} from 'react-native';
import {Button, Card, ProgressBar, Row, Text} from '../../components/ui';
import {useExportParticipants} from '../../hooks/useParticipants';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/format';
import {ParticipantList} from './ParticipantList';

export function ParticipantsCard({event}) {
  const exportParticipants = useExportParticipants(event);
  const {joinCount, capacity, checkedInCount, waitlistCount} = event;
  const count = capacity ? `${joinCount} of ${capacity}` : joinCount;
  const isOver = ['ended', 'cancelled'].includes(event.group);

  return (
    <Card style={styles.card}>
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          {`${count} ${isOver ? 'joined' : 'going'}`}
        </Text>
        {joinCount > 0 && (
          <Button
            label="Export CSV"
            icon="download-outline"
            variant="secondary"
            isSmall
            isPending={exportParticipants.isPending}
            onPress={() => exportParticipants.mutate({includeLeft: false})}
          />
        )}
      </Row>
      {capacity !== null && (
        <ProgressBar
          label="Spots taken"
          progress={joinCount / capacity}
          color="primary"
        />
      )}
      {joinCount > 0 ? (
        <>
          <Text variant="captionStrong" color="textSecondary">
            {joinDetails(
              `${checkedInCount} checked in`,
              waitlistCount > 0 && `${waitlistCount} on the waitlist`,
            )}
          </Text>
          <ParticipantList event={event} />
        </>
      ) : (
        <Text color="textSecondary">
          {isOver
            ? 'Nobody joined this event.'
            : 'Nobody has joined yet. Sharing the event helps.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  title: {flex: 1},
});
