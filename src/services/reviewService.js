import {apiClient} from './apiClient';

export async function fetchReviews(organizerId, {cursor, signal}) {
  const {data} = await apiClient.get(`/organizers/${organizerId}/reviews`, {
    params: {cursor},
    signal,
  });
  return data;
}

/** Resolves `{reviews, reviewableEvents}` of the signed-in user. */
export async function fetchOwnReviews(organizerId) {
  const {data} = await apiClient.get(`/organizers/${organizerId}/own-reviews`);
  return data;
}

export async function createReview({eventId, rating, text}) {
  const {data} = await apiClient.post(`/events/${eventId}/reviews`, {
    rating,
    text,
  });
  return data;
}

export async function updateReview(reviewId, {rating, text}) {
  const {data} = await apiClient.patch(`/reviews/${reviewId}`, {rating, text});
  return data;
}

export async function deleteReview(reviewId) {
  await apiClient.delete(`/reviews/${reviewId}`);
}
