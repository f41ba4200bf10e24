import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {MapView} from '../../src/platform/map/MapView';
import {Marker} from '../../src/platform/map/Marker';
import {renderWithProviders} from '../support/renderWithProviders';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'NativeMarker',
}));

const REGION = {lat: 41.9, lng: -87.6, latDelta: 0.1, lngDelta: 0.2};
const COORDINATE = {latitude: 41.9, longitude: -87.6};

function renderMap(props) {
  renderWithProviders(
    <MapView testID="map" initialRegion={REGION} {...props} />,
  );
  return screen.findByTestId('map');
}

afterEach(() => {
  jest.useRealTimers();
});

test('reports a positive longitude span across the antimeridian', async () => {
  const onRegionChangeComplete = jest.fn();
  const map = await renderMap({onRegionChangeComplete});

  fireEvent(map, 'regionChangeComplete', {
    latitude: -17,
    longitude: 179,
    latitudeDelta: 5,
    longitudeDelta: -356,
  });

  expect(onRegionChangeComplete).toHaveBeenCalledWith({
    lat: -17,
    lng: 179,
    latDelta: 5,
    lngDelta: 4,
  });
});

test('reports the position of a press', async () => {
  const onPress = jest.fn();
  const map = await renderMap({onPress});

  map.props.onPress({nativeEvent: {coordinate: COORDINATE}});

  expect(onPress).toHaveBeenCalledWith({lat: 41.9, lng: -87.6});
});

test('does not report a marker press as a map press', async () => {
  const onPress = jest.fn();
  const map = await renderMap({onPress});

  map.props.onPress({
    nativeEvent: {action: 'marker-press', coordinate: COORDINATE},
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a marker tracks view changes only after its content changes', () => {
  jest.useFakeTimers();
  const buildMarker = label => (
    <Marker testID="marker" position={REGION}>
      <Text>{label}</Text>
    </Marker>
  );
  const isTracking = () => screen.getByTestId('marker').props.tracksViewChanges;
  render(buildMarker('2'));

  act(() => jest.runOnlyPendingTimers());
  expect(isTracking()).toBe(false);

  screen.rerender(buildMarker('3'));
  expect(isTracking()).toBe(true);
});

test.each([
  ['android', '', false],
  ['android', 'key', true],
  ['ios', '', true],
])('on %s with map key "%s", isAvailable is %s', (os, key, expected) => {
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({Platform: {OS: os}}));
    jest.doMock('react-native-config', () => ({GOOGLE_MAPS_API_KEY: key}));
    jest.doMock('../../src/platform/map/MapView', () => ({MapView}));
    jest.doMock('../../src/platform/map/Marker', () => ({Marker}));

    expect(require('../../src/platform/map').map.isAvailable).toBe(expected);
  });
});
