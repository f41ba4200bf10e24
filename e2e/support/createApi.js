const {randomUUID} = require('node:crypto');

const HOUR_MS = 60 * 60 * 1000;
const TIME_ZONE = 'America/Chicago';

function getApiUrl() {
  return `http://localhost:${process.env.API_PORT}`;
}

/** Returns the ISO instant `hours` from now, on a whole minute. */
function getTimeFromNow(hours) {
  const time = new Date(Date.now() + hours * HOUR_MS);
  time.setSeconds(0, 0);
  return time.toISOString();
}

/** Returns get, post, put, patch and delete, which throw on an error status. */
function createClient(accessToken) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${getApiUrl()}${path}`, {
      method,
      headers: {
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(body && {'Content-Type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return isJson && text ? JSON.parse(text) : text;
  }

  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(method => [
      method,
      (path, body) => sendRequest(method.toUpperCase(), path, body),
    ]),
  );
}

const guest = createClient();

/** Signs in as the Google `subject` and returns the user with a client. */
async function signIn(subject, displayName = subject) {
  const credential = await guest.post('/dev/identity-tokens', {
    provider: 'google',
    subject,
    displayName,
  });
  const {accessToken, refreshToken, user} = await guest.post('/auth/google', {
    ...credential,
    timeZone: TIME_ZONE,
  });
  return {
    ...user,
    ...createClient(accessToken),
    tokens: {accessToken, refreshToken},
  };
}

async function createUser({displayName = 'Maya Chen', coins} = {}) {
  const user = await signIn(randomUUID(), displayName);
  if (coins) {
    await guest.post(`/dev/users/${user.id}/coins`, {amount: coins});
  }
  return user;
}

async function createOrganizer({displayName = 'Riverside Collective'} = {}) {
  const organizer = await createUser({displayName});
  await organizer.post('/me/organizer-role');
  return {...organizer, role: 'organizer'};
}

async function approveEvent({id, version}) {
  const moderator = await signIn('moderator');
  await moderator.post(`/moderation/events/${id}/approve`, {version});
}

/** Moves the event and its draw `hours` into the past, as if time had passed. */
function advanceEvent(event, hours) {
  return guest.post(`/dev/events/${event.id}/elapsed-time`, {hours});
}

/** Returns the helpers that arrange data; events are placed at `position`. */
function createApi(position) {
  function createDraft(organizer, fields) {
    return organizer.post('/events', {
      title: 'Rooftop Jazz Night',
      description: 'A quartet plays standards above the river.',
      categoryId: 'music',
      startAt: getTimeFromNow(24),
      endAt: getTimeFromNow(27),
      timeZone: TIME_ZONE,
      venueName: 'The Roof Garden',
      ...position,
      ...fields,
    });
  }

  async function submitEvent(organizer, fields) {
    const draft = await createDraft(organizer, fields);
    return organizer.post(`/events/${draft.id}/submit`);
  }

  async function publishEvent(organizer, fields) {
    const event = await submitEvent(organizer, fields);
    await approveEvent(event);
    return organizer.get(`/events/${event.id}`);
  }

  function createDraw(organizer, event, fields) {
    return organizer.put(`/events/${event.id}/draw`, {
      prize: 'Two backstage passes',
      entryCost: 10,
      maxEntriesPerUser: 5,
      closesAt: event.startAt,
      redemptionInstructions: 'Show the code at the door.',
      ...fields,
    });
  }

  return {
    url: getApiUrl(),
    guest,
    signIn,
    createUser,
    createOrganizer,
    createDraft,
    submitEvent,
    approveEvent,
    publishEvent,
    advanceEvent,
    createDraw,
  };
}

module.exports = {createApi, getApiUrl, getTimeFromNow, guest};
