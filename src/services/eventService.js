import {apiClient} from './apiClient';

async function fetchResource(path, {signal, ...params} = {}) {
  const {data} = await apiClient.get(path, {params, signal});
  return data;
}

/** Create or delete the user's `relation` to an event. */
async function setRelation(eventId, relation, isPresent) {
  const {data} = await apiClient.request({
    method: isPresent ? 'post' : 'delete',
    url: `/events/${eventId}/${relation}`,
  });
  return data;
}

export function fetchEvents(options) {
  return fetchResource('/events', options);
}

export function fetchFeedSuggestion(options) {
  return fetchResource('/events/suggestion', options);
}

export function fetchEvent(eventId, options) {
  return fetchResource(`/events/${eventId}`, options);
}

export function fetchSavedEvents(options) {
  return fetchResource('/me/favorites', options);
}

export function fetchJoinedEvents(options) {
  return fetchResource('/me/participations', options);
}

export function setFavorite(eventId, isFavorite) {
  return setRelation(eventId, 'favorite', isFavorite);
}

export function setSkipped(eventId, isSkipped) {
  return setRelation(eventId, 'skip', isSkipped);
}

export function setJoined(eventId, isJoined) {
  return setRelation(eventId, 'join', isJoined);
}

export function setWaitlisted(eventId, isWaitlisted) {
  return setRelation(eventId, 'waitlist', isWaitlisted);
}

export async function deleteAllSkips() {
  await apiClient.delete('/me/skips');
}

export async function recordView(eventId) {
  await apiClient.post(`/events/${eventId}/views`);
}

export async function recordShare(eventId) {
  await apiClient.post(`/events/${eventId}/shares`);
}
