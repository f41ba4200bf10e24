import AsyncStorage from '@react-native-async-storage/async-storage';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {
  createErrorResponse,
  NETWORK_ERROR,
} from '../../dev/server/createInMemoryServer';
import {configureApiClient} from '../../src/services/apiClient';
import {
  clearDrafts,
  loadDrafts,
  storeDraft,
} from '../../src/services/draftStore';
import {lockDraft, syncDrafts, unlockDraft} from '../../src/services/draftSync';
import {buildLocalDraft, buildManagedEvent} from '../support/managedEvents';
import {startServer} from '../support/renderWithProviders';

const USER_ID = 'user-1';
const VERSION_CONFLICT = createErrorResponse(409, {
  code: 'version_conflict',
  message: 'Changed.',
});

const event = buildManagedEvent();
const editedDraft = buildLocalDraft(event, {title: 'Edited'});
const newDraft = {...editedDraft, base: null};

beforeEach(() =>
  configureApiClient(createFakePlatform({device: createFakeDevice()})),
);

async function syncDraft(draft, responses) {
  const server = startServer(responses);
  await storeDraft(USER_ID, draft);
  await syncDrafts(USER_ID, jest.fn());
  return {server, remainingDrafts: await loadDrafts(USER_ID)};
}

test('creates a new draft under its own id and removes the local copy', async () => {
  const {server, remainingDrafts} = await syncDraft(newDraft, {
    createEvent: {...event, title: 'Edited'},
  });

  expect(server.getRequests('createEvent')).toMatchObject([
    {body: {id: event.id, title: 'Edited'}},
  ]);
  expect(remainingDrafts).toEqual([]);
});

test('keeps a draft while the server is unreachable', async () => {
  const {server, remainingDrafts} = await syncDraft(newDraft, {
    createEvent: NETWORK_ERROR,
  });

  expect(server.getRequests('createEvent')).toHaveLength(1);
  expect(remainingDrafts).toMatchObject([
    {values: {title: 'Edited'}, syncError: null},
  ]);
});

test('updates the event that an unanswered request had created', async () => {
  const {server} = await syncDraft(newDraft, {createEvent: event});

  expect(server.getRequests('updateEvent')[0].body).toEqual({
    title: 'Edited',
    version: 1,
  });
});

test('treats a conflict with identical values as saved', async () => {
  const {remainingDrafts} = await syncDraft(editedDraft, {
    updateEvent: VERSION_CONFLICT,
    getManagedEvent: {...event, title: 'Edited', version: 2},
  });

  expect(remainingDrafts).toEqual([]);
});

test('keeps a conflicting draft and does not send it again', async () => {
  const {server, remainingDrafts} = await syncDraft(editedDraft, {
    updateEvent: VERSION_CONFLICT,
    getManagedEvent: {...event, title: 'Other', version: 2},
  });

  await syncDrafts(USER_ID, jest.fn());

  expect(remainingDrafts[0].syncError).toMatch('changed elsewhere');
  expect(server.getRequests('updateEvent')).toHaveLength(1);
});

test('creates the draft again if it was deleted elsewhere', async () => {
  const {server} = await syncDraft(editedDraft, {
    updateEvent: createErrorResponse(404, {
      code: 'event_not_found',
      message: 'Gone.',
    }),
  });

  expect(server.getRequests('createEvent')[0].body.title).toBe('Edited');
});

test('sends both times with a new time zone', async () => {
  const {server} = await syncDraft(
    buildLocalDraft(event, {timeZone: 'Europe/Berlin'}),
  );

  expect(server.getRequests('updateEvent')[0].body).toEqual({
    startAt: '2035-06-15T20:00:00',
    endAt: '2035-06-15T22:00:00',
    timeZone: 'Europe/Berlin',
    version: 1,
  });
});

test('holds back a draft whose capacity is not a number', async () => {
  const {server, remainingDrafts} = await syncDraft(
    buildLocalDraft(event, {capacity: 'about 50'}),
  );

  expect(server.getRequests('updateEvent')).toEqual([]);
  expect(remainingDrafts[0].syncError).toMatch('whole number');
});

test('never sends changes to a published event', async () => {
  const published = buildManagedEvent({status: 'published'});

  const {server} = await syncDraft(
    buildLocalDraft(published, {title: 'Edited'}),
  );

  expect(server.getRequests('updateEvent')).toEqual([]);
});

test('skips a draft that is open in the editor', async () => {
  await lockDraft(event.id);

  const {server} = await syncDraft(editedDraft);
  unlockDraft(event.id);

  expect(server.getRequests('updateEvent')).toEqual([]);
});

test('leaves a record of another format version untouched', async () => {
  const key = `drafts/${USER_ID}/${event.id}`;
  const record = JSON.stringify({formatVersion: 2, text: 'Newer'});
  await AsyncStorage.setItem(key, record);

  await syncDrafts(USER_ID, jest.fn());

  expect(await loadDrafts(USER_ID)).toEqual([]);
  expect(await AsyncStorage.getItem(key)).toBe(record);
});

test('clearing drafts keeps those of other accounts', async () => {
  await storeDraft(USER_ID, newDraft);
  await storeDraft('user-2', newDraft);

  await clearDrafts(USER_ID);

  expect(await loadDrafts(USER_ID)).toEqual([]);
  expect(await loadDrafts('user-2')).toHaveLength(1);
});
