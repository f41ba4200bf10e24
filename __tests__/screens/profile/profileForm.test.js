import {getSocialLinkKind} from '../../../src/data/socialLinks';
import {
  normalizeSocialLink,
  profileSchema,
} from '../../../src/screens/profile/profileForm';

test.each([
  ['instagram', '@blue.room', 'https://instagram.com/blue.room'],
  ['tiktok', 'blueroom', 'https://tiktok.com/@blueroom'],
  ['instagram', 'instagram.com/blueroom', 'https://instagram.com/blueroom'],
  ['website', ' www.example.com ', 'https://www.example.com'],
  ['website', 'https://example.com/a?b', 'https://example.com/a?b'],
  ['website', '  ', ''],
])('normalizes the %s link %p', (kind, text, expected) => {
  expect(normalizeSocialLink(getSocialLinkKind(kind), text)).toBe(expected);
});

test.each([
  ['', true],
  ['HTTPS://bücher.example', true],
  ['http://example.com', false],
  ['ftp://example.com', false],
  ['name@example.com', false],
  ['two words.com', false],
  ['example', false],
])('the website %p is valid: %p', (website, expected) => {
  const values = {displayName: 'Zoë', links: {website}};

  expect(profileSchema.isValidSync(values)).toBe(expected);
});
