import {formatOdds, formatRanges} from '../../src/utils/draws';

test.each([
  {entryCount: 2, total: 248, voided: 0, added: 0, expected: '1 in 124'},
  {entryCount: 0, total: 248, voided: 0, added: 0, expected: '–'},
  {entryCount: 0, total: 0, voided: 0, added: 1, expected: '1 in 1'},
  {entryCount: 3, total: 4, voided: 0, added: 0, expected: '1 in 1.4'},
  {entryCount: 1, total: 10, voided: 5, added: 1, expected: '1 in 3'},
  {entryCount: 3, total: 10000, voided: 0, added: 0, expected: '1 in 3,334'},
])(
  'formats $entryCount + $added of $total entries with $voided voided as $expected',
  ({entryCount, total, voided, added, expected}) => {
    const draw = {
      totalEntries: total,
      voidedRanges: [{firstNumber: 1, count: voided}],
      viewer: {entryCount},
    };

    expect(formatOdds(draw, added)).toBe(expected);
  },
);

test('merges adjacent entry ranges', () => {
  const ranges = [
    {firstNumber: 3, count: 1},
    {firstNumber: 7, count: 2},
    {firstNumber: 9, count: 1},
  ];

  expect(formatRanges(ranges)).toBe('3, 7–9');
});
