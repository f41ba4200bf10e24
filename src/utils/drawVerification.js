import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

export function hashSeed(seed) {
  return bytesToHex(sha256(hexToBytes(seed)));
}

export function countNumbers(ranges) {
  return ranges.reduce((sum, range) => sum + range.count, 0);
}

function includesNumber(ranges, number) {
  return ranges.some(
    ({firstNumber, count}) =>
      number >= firstNumber && number < firstNumber + count,
  );
}

function computeCandidateNumber({id, seed, totalEntries}, attemptIndex) {
  const message = utf8ToBytes(`${id}:${totalEntries}:${attemptIndex}`);
  const digest = hmac(sha256, hexToBytes(seed), message);
  // Reducing after each byte keeps the 256-bit integer within a safe Number.
  const remainder = digest.reduce(
    (value, byte) => (value * 256 + byte) % totalEntries,
    0,
  );
  return remainder + 1;
}

/** Returns `{winningNumber, attemptIndex}`, or null when every number is voided. */
export function computeWinningNumber(draw) {
  if (countNumbers(draw.voidedRanges) >= draw.totalEntries) {
    return null;
  }
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const winningNumber = computeCandidateNumber(draw, attemptIndex);
    if (!includesNumber(draw.voidedRanges, winningNumber)) {
      return {winningNumber, attemptIndex};
    }
  }
}

/**
 * Checks a drawn draw against the receipt that this phone stored at entry.
 * With a null `receipt`, the seed is compared with the hash that the server reports now.
 */
export function verifyDraw(draw, receipt) {
  const expectedSeedHash = receipt?.seedHash ?? draw.seedHash;
  const computed = computeWinningNumber(draw);
  const isSeedValid = hashSeed(draw.seed) === expectedSeedHash;
  const isNumberValid = computed?.winningNumber === draw.winningNumber;
  const isOutcomeValid = (receipt?.ranges ?? []).every(
    range =>
      range.firstNumber + range.count - 1 <= draw.totalEntries &&
      (draw.viewer.isWinner || !includesNumber([range], draw.winningNumber)),
  );

  return {
    expectedSeedHash,
    computed,
    isSeedValid,
    isNumberValid,
    isOutcomeValid,
    isValid: isSeedValid && isNumberValid && isOutcomeValid,
  };
}
