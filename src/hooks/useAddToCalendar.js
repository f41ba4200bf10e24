import {usePlatform} from '../context/PlatformContext';
import {fetchCalendarFile} from '../services/eventService';
import {useApiMutation} from './useApiMutation';

/** A mutation that passes the event's iCalendar file to the share sheet. */
export function useAddToCalendar(event) {
  const {files, share} = usePlatform();
  return useApiMutation({
    mutationFn: async () => {
      const text = await fetchCalendarFile(event.id);
      const path = await files.writeCacheFile('event.ics', text);
      const mimeType = 'text/calendar';
      await share.shareFile({path, mimeType, title: event.title});
    },
    offlineMessage: 'Connect to add this to your calendar.',
  });
}
