import {getInitials} from '../../src/utils/text';
import {buildTextSchema} from '../../src/utils/validation';

test.each([
  ['Blue Room Jazz', 'BR'],
  ['  zoë ', 'Z'],
  ['Wine & Keys', 'WK'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a text limit counts code points after trimming', () => {
  expect(buildTextSchema({max: 3}).isValidSync(' 🎷🎷🎷 ')).toBe(true);
});

test('text over the limit gets a message that names the limit', () => {
  expect(() => buildTextSchema({max: 3}).validateSync('jazz')).toThrow(
    'Use at most 3 characters.',
  );
});
