import {
  buildClusterIndex,
  isLiveMarkerCrowded,
  listClusters,
} from '../../src/utils/pinClusters';

const NOW = Date.parse('2027-06-11T18:00:00Z');
const WORLD = {west: -180, south: -90, east: 180, north: 90};

function buildPin(id, overrides) {
  return {
    id,
    lat: 41.89,
    lng: -87.645,
    startAt: '2027-06-12T19:00:00-05:00',
    endAt: '2027-06-12T22:00:00-05:00',
    ...overrides,
  };
}

function clusterPins(pins, zoom, bounds = WORLD) {
  return listClusters(buildClusterIndex(pins, NOW), bounds, zoom);
}

test('nearby pins form a cluster that splits at its expansion zoom', () => {
  const pins = [buildPin('a'), buildPin('b', {lat: 41.892})];

  const [cluster] = clusterPins(pins, 12);

  expect(cluster.pins).toHaveLength(2);
  expect(clusterPins(pins, cluster.expansionZoom)).toHaveLength(2);
});

test.each([12, 17, 21])('pins at one venue cannot split at zoom %i', zoom => {
  const clusters = clusterPins(
    ['a', 'b', 'c'].map(id => buildPin(id)),
    zoom,
  );

  expect(clusters).toMatchObject([{pins: {length: 3}, expansionZoom: null}]);
});

test('a cluster lists its pins by start time', () => {
  const earlierPin = buildPin('b', {startAt: '2027-06-12T09:00:00-05:00'});

  const [cluster] = clusterPins([buildPin('a'), earlierPin], 12);

  expect(cluster.pins.map(pin => pin.id)).toEqual(['b', 'a']);
});

test('a cluster with one live pin is live', () => {
  const livePin = buildPin('b', {startAt: '2027-06-11T12:00:00-05:00'});

  expect(clusterPins([buildPin('a'), livePin], 12)[0].isLive).toBe(true);
});

test('an ended pin is omitted', () => {
  const endedPin = buildPin('a', {endAt: '2027-06-11T13:00:00-05:00'});

  expect(clusterPins([endedPin], 12)).toEqual([]);
});

test('bounds across the antimeridian include both sides', () => {
  const pins = [buildPin('a', {lng: 179}), buildPin('b', {lng: -179})];

  const clusters = clusterPins(pins, 8, {...WORLD, west: 178, east: -178});

  expect(clusters).toHaveLength(2);
});

test.each([
  ['beside', true, {lng: -87.634}],
  ['above', false, {lat: 41.898}],
])(
  'a marker 64 px %s a live one crowds it: %s',
  (_side, expected, position) => {
    const clusters = clusterPins([buildPin('a'), buildPin('b', position)], 13);

    expect(isLiveMarkerCrowded(clusters[0], clusters, 13)).toBe(expected);
  },
);
