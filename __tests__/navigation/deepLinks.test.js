import {parseDeepLink} from '../../src/navigation/deepLinks';

const ID = '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b';

test.each([
  `hereabouts://e/${ID}`,
  `https://hereabouts.example/e/${ID}`,
  `https://hereabouts.example/e/${ID}/?utm_source=chat`,
])('%s opens the event', url => {
  expect(parseDeepLink(url)).toEqual({
    name: 'EventDetail',
    params: {eventId: ID},
  });
});

test('an organizer link opens the profile', () => {
  expect(parseDeepLink(`hereabouts://o/${ID}`)).toEqual({
    name: 'OrganizerProfile',
    params: {organizerId: ID},
  });
});

test.each([
  null,
  'hereabouts://e/not-an-id',
  'https://hereabouts.example/terms',
])('%s opens nothing', url => {
  expect(parseDeepLink(url)).toBeNull();
});
