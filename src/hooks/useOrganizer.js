import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchOrganizerEvents,
  fetchOrganizerProfile,
} from '../services/communityService';
import {ORGANIZER_EVENTS_KEY, ORGANIZERS_KEY} from '../services/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useShareLink} from './useShareLink';

export function useOrganizerProfile(organizerId) {
  return useQuery({
    queryKey: [...ORGANIZERS_KEY, organizerId],
    queryFn: () => fetchOrganizerProfile(organizerId),
  });
}

export function useOrganizerEvents(organizerId) {
  return usePagedQuery({
    queryKey: [...ORGANIZER_EVENTS_KEY, organizerId],
    fetchPage: page => fetchOrganizerEvents(organizerId, page),
  });
}

/** Return a function that refetches everything on an organizer's profile. */
export function useRefreshOrganizer(organizerId) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({queryKey}) => queryKey.includes(organizerId),
    });
}

export function useShareOrganizer({displayName, shareUrl}) {
  const shareLink = useShareLink();
  const message = `${displayName} on Hereabouts`;
  return () => shareLink({title: message, message, url: shareUrl});
}
