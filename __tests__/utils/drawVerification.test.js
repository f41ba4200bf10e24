import vectors from '../../server/tests/draws/verification_vectors.json';
import {
  computeWinningNumber,
  hashSeed,
  verifyDraw,
} from '../../src/utils/drawVerification';

describe.each(vectors)('the server vector with $name', vector => {
  test('has the same seed hash', () => {
    expect(hashSeed(vector.seed)).toBe(vector.seedHash);
  });

  test('has the same winning number and attempt index', () => {
    const {winningNumber, attemptIndex} = vector;

    expect(computeWinningNumber(vector)).toEqual(
      winningNumber === null ? null : {winningNumber, attemptIndex},
    );
  });
});

describe('verifyDraw', () => {
  const draw = {...vectors[2], viewer: {isWinner: false}};
  const receipt = {
    seedHash: draw.seedHash,
    ranges: [{firstNumber: 1, count: 3}],
  };

  test('accepts a result that follows from the stored seed hash', () => {
    expect(verifyDraw(draw, receipt).isValid).toBe(true);
  });

  test('uses the published seed hash when the phone has no receipt', () => {
    expect(verifyDraw(draw, null)).toMatchObject({
      isValid: true,
      expectedSeedHash: draw.seedHash,
    });
  });

  test('rejects a seed and hash that were both replaced after entry', () => {
    const replacedDraw = {...vectors[4], viewer: {isWinner: false}};

    expect(verifyDraw(replacedDraw, receipt)).toMatchObject({
      isSeedValid: false,
      isNumberValid: true,
      isValid: false,
    });
  });

  test('rejects a winning number that does not follow from the seed', () => {
    const alteredDraw = {...draw, winningNumber: draw.winningNumber + 1};

    expect(verifyDraw(alteredDraw, receipt)).toMatchObject({
      isNumberValid: false,
      isValid: false,
    });
  });

  test('rejects a loss when the receipt holds the winning number', () => {
    const ranges = [{firstNumber: draw.winningNumber, count: 1}];

    expect(verifyDraw(draw, {...receipt, ranges}).isValid).toBe(false);
  });

  test('rejects a total that excludes a number in the receipt', () => {
    const ranges = [{firstNumber: draw.totalEntries, count: 2}];

    expect(verifyDraw(draw, {...receipt, ranges}).isValid).toBe(false);
  });
});
