import {apiClient} from './apiClient';

// Short, so that the actions below the list stay within reach.
const PARTICIPANT_PAGE_SIZE = 10;
const BYTE_ORDER_MARK = '\uFEFF';

function getParticipantsPath(organizerId, eventId) {
  return `/organizers/${organizerId}/events/${eventId}/participants`;
}

export async function fetchDashboard(organizerId, {cursor, signal}) {
  const {data} = await apiClient.get(`/organizers/${organizerId}/dashboard`, {
    params: {cursor},
    signal,
  });
  return data;
}

export async function fetchParticipants(
  organizerId,
  eventId,
  {query, cursor, signal},
) {
  const {data} = await apiClient.get(
    getParticipantsPath(organizerId, eventId),
    {
      params: {q: query || undefined, cursor, limit: PARTICIPANT_PAGE_SIZE},
      signal,
    },
  );
  return data;
}

export async function setCheckIn(organizerId, eventId, {userId, isCheckedIn}) {
  const {data} = await apiClient.request({
    method: isCheckedIn ? 'post' : 'delete',
    url: `${getParticipantsPath(organizerId, eventId)}/${userId}/check-in`,
  });
  return data;
}

export async function fetchParticipantsCsv(organizerId, eventId, includeLeft) {
  const {data} = await apiClient.get(
    `${getParticipantsPath(organizerId, eventId)}.csv`,
    {params: {includeLeft}, responseType: 'text'},
  );
  // Text decoding may drop the mark, without which Excel misreads UTF-8.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
}
