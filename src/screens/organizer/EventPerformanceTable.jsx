import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  ListCard,
  Photo,
  Row,
  ShowMoreButton,
  Text,
  Touchable,
} from '../../components/ui';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/format';
import {formatWallClock} from '../../utils/time';

const MAX_FONT_SCALE = 1.15;

const COLUMNS = [
  {label: 'Views', field: 'viewCount', width: 42},
  {label: 'Saves', field: 'favoriteCount', width: 44},
  {label: 'Joins', field: 'joinCount', width: 40},
  {label: 'Entries', field: 'drawEntryCount', width: 50},
];

function buildRowLabel(event) {
  const figures = COLUMNS.filter(({field}) => event[field] !== null).map(
    ({label, field}) => `${label}: ${event[field]}`,
  );
  return [event.title, ...figures].join(', ');
}

export function EventPerformanceTable({events, query}) {
  const navigation = useNavigation();
  const hasPhotos = !useIsNarrowWindow();

  return (
    <>
      <ListCard>
        <Row gap={0} style={styles.row}>
          <Text role="heading" variant="heading" style={styles.event}>
            Events
          </Text>
          {COLUMNS.map(({label, width}) => (
            <Text
              key={label}
              aria-hidden
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1}
              style={[styles.cell, {width}]}>
              {label}
            </Text>
          ))}
        </Row>
        {events.map(event => (
          <Touchable
            key={event.id}
            aria-label={buildRowLabel(event)}
            onPress={() =>
              navigation.navigate('EventManage', {eventId: event.id})
            }>
            <Row gap={0} style={styles.row}>
              {hasPhotos && (
                <Photo
                  uri={event.thumbnailUrl}
                  size={36}
                  style={styles.photo}
                />
              )}
              <View style={styles.event}>
                <Text
                  variant="captionStrong"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {event.title}
                </Text>
                <Text
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {event.isCancelled
                    ? 'Cancelled'
                    : formatWallClock(event.startAt, 'MMM d')}
                </Text>
              </View>
              {COLUMNS.map(({field, width}) => (
                <Text
                  key={field}
                  variant="captionStrong"
                  isTabular
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  style={[styles.cell, {width}]}>
                  {event[field] === null ? '–' : formatCount(event[field])}
                </Text>
              ))}
            </Row>
          </Touchable>
        ))}
      </ListCard>
      <ShowMoreButton query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  photo: {marginRight: spacing.sm, borderRadius: 10},
  event: {flex: 1},
  cell: {textAlign: 'right'},
});
