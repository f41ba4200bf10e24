import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Photo, Row, Text, Touchable} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {radii, spacing} from '../../theme';
import {formatEventStart} from '../../utils/eventTime';
import {joinDetails} from '../../utils/format';
import {formatDuration} from '../../utils/time';
import {EventChangeList} from './EventChangeList';
import {EventDecisionButtons} from './EventDecisionButtons';

export function QueuedEventCard({event}) {
  const navigation = useNavigation();
  const now = useNow();
  const {organizer, approvedValues} = event;
  const isEdit = approvedValues !== null;
  const waitingTime = formatDuration(now - Date.parse(event.submittedAt));
  const schedule = joinDetails(formatEventStart(event, now), event.venueName);
  const organizerSummary = joinDetails(
    organizer.displayName,
    `${organizer.publishedCount} published, ${organizer.rejectedCount} rejected`,
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Preview ${event.title}, ${schedule}, ${organizerSummary}`}
        onPress={() =>
          navigation.navigate('ModerationPreview', {
            eventId: event.id,
            approvedValues,
          })
        }
        style={styles.summary}>
        {!isEdit && (
          <Photo uri={event.coverUrl} style={styles.cover}>
            <Badge label={`Waiting ${waitingTime}`} tone="image" />
            <Badge label="Preview" icon="eye-outline" tone="image" />
          </Photo>
        )}
        <Row>
          {isEdit && <Photo uri={event.thumbnailUrl} size={56} />}
          <View style={styles.texts}>
            {isEdit && (
              <Badge
                label={joinDetails('Edited', `waiting ${waitingTime}`)}
                tone="accent"
                style={styles.editBadge}
              />
            )}
            <Text variant="heading">{event.title}</Text>
            <Text variant="caption" color="textSecondary">
              {schedule}
            </Text>
            <Text variant="caption" color="textSecondary">
              {organizerSummary}
            </Text>
          </View>
        </Row>
      </Touchable>
      {isEdit && (
        <EventChangeList oldValues={approvedValues} newValues={event} />
      )}
      <EventDecisionButtons event={event} isSmall />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  summary: {gap: spacing.md},
  cover: {
    aspectRatio: 1.6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginTop: -6,
    marginHorizontal: -6,
    padding: 10,
    borderRadius: radii.field,
  },
  texts: {flex: 1, gap: 2},
  editBadge: {alignSelf: 'flex-start', marginBottom: 2},
});
