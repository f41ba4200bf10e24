import {apiClient} from './apiClient';

export async function fetchModerationSummary() {
  const {data} = await apiClient.get('/moderation/summary');
  return data;
}

/** @param {'events' | 'reports' | 'decisions'} listName */
export async function fetchModerationList(listName, filters, {cursor, signal}) {
  const {data} = await apiClient.get(`/moderation/${listName}`, {
    params: {...filters, cursor},
    signal,
  });
  return data;
}

export async function approveEvent({id, version}) {
  await apiClient.post(`/moderation/events/${id}/approve`, {version});
}

export async function rejectEvent({id, version}, reason) {
  await apiClient.post(`/moderation/events/${id}/reject`, {version, reason});
}

export async function decideReport(reportId, {action, reason}) {
  await apiClient.post(`/moderation/reports/${reportId}/decision`, {
    action,
    reason,
  });
}

export async function reverseDecision(decisionId, reason) {
  await apiClient.post(`/moderation/decisions/${decisionId}/reversal`, {
    reason,
  });
}
