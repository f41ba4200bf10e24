import {showToast} from '../utils/toast';
import {useIsOnline} from './useIsOnline';
import {useOpenWebPage} from './useOpenWebPage';

/**
 * Return a function that opens the event's iCalendar file. The browser hands it
 * to the calendar app, which the share sheet of neither platform offers.
 */
export function useAddToCalendar(eventId) {
  const isOnline = useIsOnline();
  const openWebPage = useOpenWebPage();
  return () =>
    isOnline
      ? openWebPage(`/events/${eventId}/calendar.ics`)
      : showToast('Connect to add this to your calendar.');
}
