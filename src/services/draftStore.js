import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

const listeners = new Set();

/**
 * Edits to one event that the server has not accepted yet.
 *
 * @typedef {object} LocalDraft
 * @property {string} id The event id, generated on the phone for a new event.
 * @property {object} values The editor's form values.
 * @property {?{version: number, status: string, values: object}} base The server
 *   state that the edits started from; null while the event exists only here.
 * @property {?string} syncError Why the server refused `values`, if it did.
 * @property {number} updatedAt Epoch milliseconds of the last write.
 */

function getKeyPrefix(userId) {
  return `drafts/${userId}/`;
}

async function getKeys(userId) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(getKeyPrefix(userId)));
}

// A record in another format stays in storage for the release that wrote it.
function parseDraft(json) {
  const record = JSON.parse(json);
  return record?.formatVersion === FORMAT_VERSION ? record.draft : null;
}

function notifyListeners() {
  listeners.forEach(listener => listener());
}

export function subscribeToDrafts(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** @returns {Promise<?LocalDraft>} */
export async function loadDraft(userId, eventId) {
  return parseDraft(await AsyncStorage.getItem(getKeyPrefix(userId) + eventId));
}

/** @returns {Promise<LocalDraft[]>} Most recently edited first. */
export async function loadDrafts(userId) {
  const records = await AsyncStorage.getMany(await getKeys(userId));
  return Object.values(records)
    .map(parseDraft)
    .filter(Boolean)
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

export async function storeDraft(userId, {id, values, base, syncError = null}) {
  const draft = {id, values, base, syncError, updatedAt: Date.now()};
  await AsyncStorage.setItem(
    getKeyPrefix(userId) + id,
    JSON.stringify({formatVersion: FORMAT_VERSION, draft}),
  );
  notifyListeners();
}

export async function removeDraft(userId, eventId) {
  await AsyncStorage.removeItem(getKeyPrefix(userId) + eventId);
  notifyListeners();
}

export async function clearDrafts(userId) {
  await AsyncStorage.removeMany(await getKeys(userId));
  notifyListeners();
}
