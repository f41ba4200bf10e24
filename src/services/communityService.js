import {apiClient} from './apiClient';

export async function fetchOrganizerProfile(organizerId) {
  const {data} = await apiClient.get(`/organizers/${organizerId}`);
  return data;
}

export async function fetchOrganizerEvents(organizerId, {cursor, signal}) {
  const {data} = await apiClient.get(`/organizers/${organizerId}/events`, {
    params: {cursor},
    signal,
  });
  return data;
}

export async function setFollowing(organizerId, isFollowing) {
  const {data} = await apiClient.request({
    method: isFollowing ? 'post' : 'delete',
    url: `/organizers/${organizerId}/follow`,
  });
  return data;
}

export async function fetchFollowedOrganizers({cursor, signal}) {
  const {data} = await apiClient.get('/me/follows', {params: {cursor}, signal});
  return data;
}

export async function blockUser(userId) {
  await apiClient.post(`/users/${userId}/block`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/users/${userId}/block`);
}

export async function fetchBlockedUsers({cursor, signal}) {
  const {data} = await apiClient.get('/me/blocks', {params: {cursor}, signal});
  return data;
}

export async function createReport({target, reason, details}) {
  await apiClient.post('/reports', {
    targetType: target.type,
    targetId: target.id,
    reason,
    details,
  });
}
