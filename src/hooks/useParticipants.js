import {keepPreviousData, useQueryClient} from '@tanstack/react-query';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {
  fetchParticipants,
  fetchParticipantsCsv,
  setCheckIn,
} from '../services/organizerService';
import {getManagedEventKey, PARTICIPANTS_KEY} from '../services/queryKeys';
import {normalizeSearchText} from '../utils/text';
import {useApiMutation} from './useApiMutation';
import {ATTENDANCE_POLL_INTERVAL_MS} from './useManagedEvents';
import {usePagedQuery} from './usePagedQuery';

function getParticipantsKey(eventId) {
  return [...PARTICIPANTS_KEY, eventId];
}

export function useParticipants(eventId, query) {
  const {user} = useAuth();
  return usePagedQuery({
    queryKey: [...getParticipantsKey(eventId), query],
    fetchPage: options =>
      fetchParticipants(user.id, eventId, {query, ...options}),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: ATTENDANCE_POLL_INTERVAL_MS,
    meta: {persist: false},
  });
}

function applyCheckIn(data, userId, checkedInAt) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.map(participant =>
      participant.userId === userId
        ? {...participant, checkedInAt}
        : participant,
    ),
  }));
  return {...data, pages};
}

export function useCheckIn(eventId, userId) {
  const {user} = useAuth();
  const {haptics} = usePlatform();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: isCheckedIn =>
      setCheckIn(user.id, eventId, {userId, isCheckedIn}),
    onSuccess: ({checkedInAt, checkedInCount}) => {
      haptics.trigger('selection');
      queryClient.setQueriesData(
        {queryKey: getParticipantsKey(eventId)},
        data => data && applyCheckIn(data, userId, checkedInAt),
      );
      queryClient.setQueryData(getManagedEventKey(eventId), event => ({
        ...event,
        checkedInCount,
      }));
    },
    offlineMessage: 'Connect to check people in.',
  });
}

function buildCsvFileName({title, startAt}) {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? [];
  return `${[...words, startAt.slice(0, 10), 'participants'].join('-')}.csv`;
}

export function useExportParticipants(event) {
  const {user} = useAuth();
  const {files, share} = usePlatform();
  return useApiMutation({
    mutationFn: async ({includeLeft}) => {
      const csv = await fetchParticipantsCsv(user.id, event.id, includeLeft);
      const path = await files.writeCacheFile(buildCsvFileName(event), csv);
      await share.shareFile({path, mimeType: 'text/csv', title: event.title});
    },
    offlineMessage: 'Connect to export the list.',
  });
}
