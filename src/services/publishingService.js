import {apiClient} from './apiClient';

export async function fetchOwnEvents({cursor, signal}) {
  const {data} = await apiClient.get('/me/events', {params: {cursor}, signal});
  return data;
}

export async function fetchOwnEvent(eventId, {signal} = {}) {
  const {data} = await apiClient.get(`/me/events/${eventId}`, {signal});
  return data;
}

export async function fetchPosters({signal}) {
  const {data} = await apiClient.get('/posters', {signal});
  return data.items;
}

/** Repeating a request with the same `id` returns the stored event as it is. */
export async function createEvent(body) {
  const {data} = await apiClient.post('/events', body);
  return data;
}

export async function updateEvent(eventId, changes) {
  const {data} = await apiClient.patch(`/events/${eventId}`, changes);
  return data;
}

export async function deleteEvent(eventId) {
  await apiClient.delete(`/events/${eventId}`);
}

export async function submitEvent(eventId) {
  const {data} = await apiClient.post(`/events/${eventId}/submit`);
  return data;
}

export async function withdrawEvent(eventId) {
  const {data} = await apiClient.post(`/events/${eventId}/withdraw`);
  return data;
}

export async function cancelEvent(eventId) {
  const {data} = await apiClient.post(`/events/${eventId}/cancel`);
  return data;
}

export async function duplicateEvent(eventId) {
  const {data} = await apiClient.post(`/events/${eventId}/duplicate`);
  return data;
}

export async function createAnnouncement(eventId, text) {
  const {data} = await apiClient.post(`/events/${eventId}/announcements`, {
    text,
  });
  return data;
}
