import {getDistanceKm} from '../../src/utils/geo';
import {
  createRegionAtZoom,
  createRegionOfWidth,
  getQueryBounds,
  getRegionZoom,
  isInRegion,
} from '../../src/utils/mapRegion';

const CHICAGO = {lat: 41.89, lng: -87.645, latDelta: 0.16, lngDelta: 0.1};
const FIJI = {lat: -17, lng: 179.5, latDelta: 4, lngDelta: 2};

test.each([0, 41.89, 69.65])('a region at latitude %d has its width', lat => {
  const {lngDelta} = createRegionOfWidth({lat, lng: 0}, 8);

  expect(getDistanceKm({lat, lng: 0}, {lat, lng: lngDelta})).toBeCloseTo(8, 1);
});

test('a region created at a zoom level has that zoom level', () => {
  const region = createRegionAtZoom(CHICAGO, 13.3, 390);

  expect(getRegionZoom(region, 390)).toBeCloseTo(13.3);
});

test('the query bounds contain the region', () => {
  const {west, south, east, north} = getQueryBounds(CHICAGO);

  expect(west).toBeLessThan(-87.695);
  expect(east).toBeGreaterThan(-87.595);
  expect(south).toBeLessThan(41.81);
  expect(north).toBeGreaterThan(41.97);
});

test('a short pan keeps the query bounds', () => {
  const pannedRegion = {...CHICAGO, lat: 41.892, lng: -87.643};

  expect(getQueryBounds(pannedRegion)).toEqual(getQueryBounds(CHICAGO));
});

test('the query bounds wrap across the antimeridian', () => {
  expect(getQueryBounds(FIJI)).toMatchObject({west: 178, east: -179});
});

test('the query bounds of a world view stay in range', () => {
  const worldRegion = {lat: 20, lng: 40, latDelta: 170, lngDelta: 340};

  expect(getQueryBounds(worldRegion)).toEqual({
    west: -180,
    south: -90,
    east: 180,
    north: 90,
  });
});

test.each([
  [-179.8, true],
  [-179.2, false],
])('longitude %d is in a region at the antimeridian: %s', (lng, expected) => {
  expect(isInRegion({lat: -17, lng}, FIJI)).toBe(expected);
});
