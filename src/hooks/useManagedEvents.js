import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useAuth} from '../context/AuthContext';
import {removeDraft} from '../services/draftStore';
import {fetchDashboard} from '../services/organizerService';
import {
  cancelEvent,
  createAnnouncement,
  deleteEvent,
  duplicateEvent,
  fetchOwnEvent,
  fetchOwnEvents,
  fetchPosters,
  submitEvent,
  withdrawEvent,
} from '../services/publishingService';
import {
  DRAWS_KEY,
  EVENTS_KEY,
  getEventKey,
  getManagedEventKey,
  invalidateKeys,
  MANAGED_EVENTS_KEY,
  ORGANIZERS_KEY,
  PARTICIPANTS_KEY,
} from '../services/queryKeys';
import {formatQuantity} from '../utils/format';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';
import {useRefetchOnFocus} from './useRefetchOnFocus';

const LIST_KEY = [...MANAGED_EVENTS_KEY, 'list'];
const DASHBOARD_KEY = [...MANAGED_EVENTS_KEY, 'dashboard'];
const DEPENDENT_KEYS = [
  LIST_KEY,
  DASHBOARD_KEY,
  PARTICIPANTS_KEY,
  EVENTS_KEY,
  ORGANIZERS_KEY,
];
// Event manage stays open at the door while people join and leave.
export const ATTENDANCE_POLL_INTERVAL_MS = 15000;
const OFFLINE_MESSAGE = 'Connect to change this event.';

function mergeDashboardPages({pages}) {
  return {...pages[0], events: pages.flatMap(page => page.events.items)};
}

export function useDashboard() {
  const {user} = useAuth();
  useRefetchOnFocus(DASHBOARD_KEY);
  return usePagedQuery({
    queryKey: DASHBOARD_KEY,
    fetchPage: options => fetchDashboard(user.id, options),
    getNextPageParam: lastPage => lastPage.events.nextCursor,
    select: mergeDashboardPages,
  });
}

export function useManagedEvents() {
  useRefetchOnFocus(LIST_KEY);
  return usePagedQuery({queryKey: LIST_KEY, fetchPage: fetchOwnEvents});
}

export function useManagedEvent(eventId, options) {
  return useQuery({
    queryKey: getManagedEventKey(eventId),
    queryFn: ({signal}) => fetchOwnEvent(eventId, {signal}),
    staleTime: 0,
    ...options,
  });
}

export function usePosters() {
  return useQuery({queryKey: ['posters'], queryFn: fetchPosters});
}

/** Return a function that caches a saved event and refreshes what lists it. */
export function useCacheManagedEvent() {
  const queryClient = useQueryClient();
  return useCallback(
    event => {
      queryClient.setQueryData(getManagedEventKey(event.id), event);
      invalidateKeys(queryClient, DEPENDENT_KEYS);
    },
    [queryClient],
  );
}

function useEventMutation(eventId, sendRequest, options) {
  const cacheEvent = useCacheManagedEvent();
  return useApiMutation({
    mutationFn: () => sendRequest(eventId),
    onSuccess: cacheEvent,
    invalidates: [getManagedEventKey(eventId)],
    offlineMessage: OFFLINE_MESSAGE,
    ...options,
  });
}

export function useSubmitEvent(eventId) {
  return useEventMutation(eventId, submitEvent, {
    successMessage: 'Submitted for review.',
  });
}

export function useWithdrawEvent(eventId) {
  return useEventMutation(eventId, withdrawEvent, {
    successMessage: 'Withdrawn. It’s a draft again.',
  });
}

export function useCancelEvent(eventId) {
  return useEventMutation(eventId, cancelEvent, {
    successMessage: 'Event cancelled.',
    invalidates: [getManagedEventKey(eventId), DRAWS_KEY],
  });
}

export function useDuplicateEvent(eventId) {
  return useEventMutation(eventId, duplicateEvent, {
    successMessage: 'Copied to a new draft.',
  });
}

export function useDeleteEvent(eventId) {
  const {user} = useAuth();
  return useApiMutation({
    mutationFn: () => deleteEvent(eventId),
    onSuccess: () => removeDraft(user.id, eventId),
    invalidates: DEPENDENT_KEYS,
    offlineMessage: OFFLINE_MESSAGE,
    successMessage: 'Event deleted.',
  });
}

export function useCreateAnnouncement(eventId) {
  return useApiMutation({
    mutationFn: text => createAnnouncement(eventId, text),
    invalidates: [
      getEventKey(eventId),
      getManagedEventKey(eventId),
      PARTICIPANTS_KEY,
    ],
    offlineMessage: 'Connect to send an announcement.',
    isErrorInline: true,
    onSuccess: ({recipientCount}) =>
      showToast(
        `Sent to ${formatQuantity(recipientCount, 'person', 'people')}.`,
        {type: 'success'},
      ),
  });
}
