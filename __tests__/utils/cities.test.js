import {
  findNearestCity,
  searchCities,
  suggestCities,
} from '../../src/utils/cities';

test.each([
  ['sao paulo', 'São Paulo'],
  ['  SÃO   PAULO ', 'São Paulo'],
  ['Sa\u0303o Paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['st louis', 'St. Louis'],
  ['chic', 'Chicago'],
])('the query "%s" finds %s first', (query, expectedName) => {
  expect(searchCities(query)[0].name).toBe(expectedName);
});

test('a region in the query selects among cities of one name', () => {
  expect(searchCities('Springfield, MA').map(city => city.region)).toEqual([
    'MA',
  ]);
});

test('suggestions start with the largest city of the time zone', () => {
  expect(suggestCities('Europe/Berlin')[0].name).toBe('Berlin');
});

test('finds the nearest city across the antimeridian', () => {
  expect(findNearestCity({lat: -18, lng: -179.9}).country).toBe('FJ');
});
