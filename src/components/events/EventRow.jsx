import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useDistanceText} from '../../hooks/useDistanceText';
import {useNow} from '../../hooks/useNow';
import {radii, spacing} from '../../theme';
import {
  formatJoinCount,
  getAvailabilityBadge,
} from '../../utils/eventAvailability';
import {formatEventTime, hasEnded, isLive} from '../../utils/eventTime';
import {joinDetails} from '../../utils/format';
import {Badge, Card, Icon, Photo, Row, Text, Touchable} from '../ui';

const THUMBNAIL_SIZE = 84;

function listBadges(event, now) {
  const joinCountText = formatJoinCount(event);
  const badges = [
    getAvailabilityBadge(event, now),
    event.hasChangesInReview && {label: 'Changes in review', tone: 'accent'},
  ].filter(Boolean);
  if (badges.length === 0 && joinCountText) {
    badges.push({label: joinCountText});
  }
  if (event.hasOpenDraw) {
    badges.push({label: 'Prize draw', tone: 'accent'});
  }
  return badges;
}

/** An event in a list. A press calls `onOpen`, then opens Event detail. */
export function EventRow({event, onOpen, children}) {
  const navigation = useNavigation();
  const now = useNow();
  const distanceText = useDistanceText(event);
  const isOver = hasEnded(event, now) || event.status === 'cancelled';
  const timeText = formatEventTime(event, now);
  const venueText = joinDetails(event.venueName, !isOver && distanceText);
  const badges = listBadges(event, now);
  const label = [
    event.title,
    timeText,
    venueText,
    event.isFavorite && 'Saved',
    ...badges.map(badge => badge.label),
  ]
    .filter(Boolean)
    .join(', ');

  function openEvent() {
    onOpen?.();
    navigation.navigate('EventDetail', {eventId: event.id});
  }

  return (
    <Card style={styles.card}>
      <Touchable aria-label={label} onPress={openEvent} style={styles.row}>
        <Photo
          uri={event.thumbnailUrl}
          size={THUMBNAIL_SIZE}
          style={isOver && styles.greyed}>
          {event.isFavorite && <SavedMark />}
        </Photo>
        <View style={styles.texts}>
          <Text
            variant="captionStrong"
            color={isLive(event, now) ? 'dangerText' : 'textSecondary'}>
            {timeText}
          </Text>
          <Text
            variant="heading"
            color={isOver ? 'textSecondary' : 'text'}
            numberOfLines={2}>
            {event.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle">
            {venueText}
          </Text>
          {badges.length > 0 && (
            <Row isWrapping gap={spacing.xs} style={styles.badges}>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

function SavedMark() {
  const {colors} = useTheme();
  return (
    <View style={[styles.savedMark, {backgroundColor: colors.white}]}>
      <Icon name="heart" size={14} color="liveBackground" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  // iOS ignores the filter, which leaves the opacity.
  greyed: {opacity: 0.6, filter: 'grayscale(1)'},
  savedMark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  texts: {flex: 1},
  badges: {marginTop: spacing.xs},
});
