import {apiClient} from './apiClient';

export async function fetchDraw(drawId, {signal}) {
  const {data} = await apiClient.get(`/draws/${drawId}`, {signal});
  return data;
}

export async function fetchEnteredDraws({cursor, signal}) {
  const {data} = await apiClient.get('/me/entries', {params: {cursor}, signal});
  return data;
}

export async function createDrawEntry(drawId, entry, idempotencyKey) {
  const {data} = await apiClient.post(`/draws/${drawId}/entries`, entry, {
    headers: {'Idempotency-Key': idempotencyKey},
  });
  return data;
}

export async function saveDraw(eventId, terms) {
  const {data} = await apiClient.put(`/events/${eventId}/draw`, terms);
  return data;
}

export async function deleteDraw(eventId) {
  await apiClient.delete(`/events/${eventId}/draw`);
}

export async function redeemPrize(drawId, code) {
  const {data} = await apiClient.post(`/draws/${drawId}/redemption`, {code});
  return data;
}
