import {StyleSheet} from 'react-native';
import {IconButton, Text} from '../../components/ui';
import {useAddToCalendar} from '../../hooks/useAddToCalendar';
import {useNow} from '../../hooks/useNow';
import {formatEventSchedule, hasEnded} from '../../utils/eventTime';
import {formatWallClock} from '../../utils/time';
import {FactRow} from './FactRow';

export function ScheduleRow({event, hasCalendarButton}) {
  const now = useNow();
  const addToCalendar = useAddToCalendar(event.id);
  const {dateLine, timeLine} = formatEventSchedule(event);
  // The file of a cancelled event marks an existing entry as cancelled.
  const calendarLabel =
    event.status === 'cancelled' ? 'Update calendar' : 'Add to calendar';

  return (
    <FactRow
      tile={
        <>
          <Text variant="tab" color="dangerText" allowFontScaling={false}>
            {formatWallClock(event.startAt, 'MMM').toUpperCase()}
          </Text>
          <Text variant="heading" allowFontScaling={false} style={styles.day}>
            {formatWallClock(event.startAt, 'd')}
          </Text>
        </>
      }
      title={dateLine}
      subtitle={timeLine}>
      {hasCalendarButton && !hasEnded(event, now) && (
        <IconButton
          icon="calendar-outline"
          label={calendarLabel}
          onPress={addToCalendar}
        />
      )}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  day: {lineHeight: 19},
});
