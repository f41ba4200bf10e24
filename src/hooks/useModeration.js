import {useQuery} from '@tanstack/react-query';
import {
  approveEvent,
  decideReport,
  fetchModerationList,
  fetchModerationSummary,
  rejectEvent,
  reverseDecision,
} from '../services/moderationService';
import {
  EVENTS_KEY,
  MODERATION_KEY,
  ORGANIZERS_KEY,
  REVIEWS_KEY,
} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

// Several moderators share the queue, and its content is not for storing.
const QUEUE_OPTIONS = {staleTime: 0, meta: {persist: false}};
const DECISION_KEYS = [MODERATION_KEY, EVENTS_KEY, REVIEWS_KEY, ORGANIZERS_KEY];

export function useModerationSummary() {
  return useQuery({
    queryKey: [...MODERATION_KEY, 'summary'],
    queryFn: fetchModerationSummary,
    ...QUEUE_OPTIONS,
  });
}

/** @param {'events' | 'reports' | 'decisions'} listName */
export function useModerationList(listName, filters = {}) {
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, listName, filters],
    fetchPage: page => fetchModerationList(listName, filters, page),
    ...QUEUE_OPTIONS,
  });
}

function useDecision(mutationFn, successMessage) {
  return useApiMutation({
    mutationFn,
    successMessage,
    invalidates: DECISION_KEYS,
  });
}

export function useApproveEvent() {
  return useDecision(approveEvent, 'Approved and published.');
}

export function useRejectEvent(event) {
  return useDecision(
    ({reason}) => rejectEvent(event, reason),
    'Rejected. The organizer was told why.',
  );
}

export function useDecideReport(reportId) {
  return useDecision(
    decision => decideReport(reportId, decision),
    'Decision recorded.',
  );
}

export function useReverseDecision(decisionId) {
  return useDecision(
    ({reason}) => reverseDecision(decisionId, reason),
    'Decision reversed.',
  );
}
