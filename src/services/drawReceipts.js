import AsyncStorage from '@react-native-async-storage/async-storage';
import {v4 as createUuid} from 'uuid';
import {createDrawEntry} from './drawService';

// Receipts outlive sign-out: they are the user's only evidence that the server cannot rewrite.
function buildStorageKey(name, userId, drawId) {
  return `${name}:${userId}:${drawId}`;
}

/** Resolves `{seedHash, ranges}` as returned at entry on this phone, or null. */
export async function loadReceipt(userId, drawId) {
  const storageKey = buildStorageKey('drawReceipt', userId, drawId);
  return JSON.parse(await AsyncStorage.getItem(storageKey));
}

async function addToReceipt(userId, {drawId, seedHash, firstNumber, count}) {
  const receipt = (await loadReceipt(userId, drawId)) ?? {seedHash, ranges: []};
  const ranges = [
    ...receipt.ranges.filter(range => range.firstNumber !== firstNumber),
    {firstNumber, count},
  ];
  await AsyncStorage.setItem(
    buildStorageKey('drawReceipt', userId, drawId),
    JSON.stringify({...receipt, ranges}),
  );
}

/** True when the server may have processed the request despite `error`. */
export function isOutcomeUnknown(error) {
  return !error.status || error.status >= 500;
}

/**
 * Enters the draw and stores the receipt. The idempotency key stays on the phone until
 * an entry is confirmed, so a retry is never charged twice, even after an app restart.
 */
export async function enterDraw(userId, drawId, entryRequest) {
  const storageKey = buildStorageKey('drawIdempotencyKey', userId, drawId);
  const idempotencyKey =
    (await AsyncStorage.getItem(storageKey)) ?? createUuid();
  await AsyncStorage.setItem(storageKey, idempotencyKey);

  try {
    const entry = await createDrawEntry(drawId, entryRequest, idempotencyKey);
    await addToReceipt(userId, entry);
    await AsyncStorage.removeItem(storageKey);
    return entry;
  } catch (error) {
    if (error.code === 'idempotency_key_reused') {
      await AsyncStorage.removeItem(storageKey);
    }
    throw error;
  }
}
