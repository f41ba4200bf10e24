import {
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {FakeMapView} from '../../../dev/fakes/map/FakeMapView';
import {FakeMarker} from '../../../dev/fakes/map/FakeMarker';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {findButton, pressControl} from '../../support/controls';
import {buildEvent, getTimeFromNow} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

const SERVER_ERROR = createErrorResponse(500, {
  code: 'internal_error',
  message: 'Something went wrong.',
});
const PARIS = {
  name: 'Paris',
  country: 'FR',
  lat: 48.853,
  lng: 2.349,
  timeZone: 'Europe/Paris',
};

function renderMap({events = [], responses, ...options} = {}) {
  return renderScreen('Map', {
    events,
    responses: {listEventPins: {items: events}, ...responses},
    ...options,
  });
}

async function findPreview() {
  return within(await screen.findByLabelText('Event preview'));
}

function getRegion() {
  return screen.getByTestId('map').props.region;
}

function panMap(lngOffset) {
  const region = getRegion();
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    ...region,
    lng: region.lng + lngOffset,
  });
}

test('marks the pin of a running event "Live now"', async () => {
  renderMap({events: [buildEvent({startAt: getTimeFromNow(-1)})]});

  expect(await findButton('Rooftop Jazz Night, Live now')).toHaveTextContent(
    /Live now/,
  );
});

test('opens Event detail from the preview of a pin', async () => {
  const event = buildEvent();
  renderMap({events: [event]});

  await pressControl(event.title);
  await userEvent.press(await (await findPreview()).findByText(event.title));

  expect(getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: {eventId: event.id},
  });
});

test('closes the preview on a press of the map', async () => {
  renderMap({events: [buildEvent()]});
  await pressControl('Rooftop Jazz Night');
  await findPreview();

  fireEvent.press(screen.getByTestId('map'), {lat: 41.9, lng: -87.6});

  expect(screen.queryByLabelText('Event preview')).toBeNull();
});

test('previews the title of a pin whose event fails to load', async () => {
  renderMap({events: [buildEvent()], responses: {getEvent: SERVER_ERROR}});

  await pressControl('Rooftop Jazz Night');

  const preview = await findPreview();
  expect(await preview.findByText('Rooftop Jazz Night')).toBeOnTheScreen();
});

test('splits a cluster on a press', async () => {
  renderMap({
    events: [buildEvent(), buildEvent({title: 'Night Market', lat: 41.891})],
  });

  await pressControl('2 events');

  expect(await findButton('Night Market')).toBeOnTheScreen();
});

test('lists all three events at one venue', async () => {
  const titles = ['Early Set', 'Main Set', 'Late Set'];
  renderMap({events: titles.map(title => buildEvent({title}))});

  await pressControl('3 events at one venue');

  const preview = await findPreview();
  for (const title of titles) {
    expect(await preview.findByText(title)).toBeOnTheScreen();
  }
});

test('does not re-render markers when a pan loads more pins', async () => {
  const Marker = jest.fn(FakeMarker);
  const event = buildEvent();
  const {server} = renderMap({
    events: [event],
    platform: {map: {isAvailable: true, MapView: FakeMapView, Marker}},
  });
  await findButton(event.title);
  const nextEvent = buildEvent({title: 'Night Market', lng: -87.6});
  server.setResponses({listEventPins: {items: [nextEvent, event]}});
  Marker.mockClear();

  panMap(0.002);
  panMap(0.06);

  await findButton(nextEvent.title);
  const renderedLabels = Marker.mock.calls.map(
    ([props]) => props.accessibilityLabel,
  );
  expect(renderedLabels).toEqual([nextEvent.title]);
});

test('requests pins with the shared filters and no radius', async () => {
  const filters = {radiusKm: 5, date: 'today', categoryIds: ['food']};
  const {server} = renderMap({preferences: {filters}});

  await screen.findByText('No events match here.');

  const {query} = server.getRequests('listEventPins').at(-1);
  expect(query).toMatchObject({category: 'food', date: 'today'});
  expect(query).not.toHaveProperty('radius');
});

test('offers to zoom out of an empty area', async () => {
  renderMap();
  await findButton('Zoom out');
  const {lngDelta} = getRegion();

  await pressControl('Zoom out');

  expect(getRegion().lngDelta).toBeGreaterThan(lngDelta);
});

test('recenters on the position', async () => {
  const {device} = renderMap({events: [buildEvent({lat: 41.875})]});
  await pressControl('Rooftop Jazz Night');
  expect(getRegion()).not.toMatchObject(device.position);

  await pressControl('Recenter map');

  expect(getRegion()).toMatchObject(device.position);
});

test('says when the pin limit truncates the view', async () => {
  renderMap({
    responses: {listEventPins: {items: [buildEvent()], isTruncated: true}},
  });

  expect(await screen.findByText(/Zoom in for more/)).toBeOnTheScreen();
});

test('loads the pins on Retry after an error', async () => {
  const {server} = renderMap({responses: {listEventPins: SERVER_ERROR}});
  await findButton('Retry');
  server.setResponses({listEventPins: {items: [buildEvent()]}});

  await pressControl('Retry');

  expect(await findButton('Rooftop Jazz Night')).toBeOnTheScreen();
});

test('keeps the pins under the offline banner', async () => {
  renderMap({events: [buildEvent()]});
  await findButton('Rooftop Jazz Night');

  await setOnline(false);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(await findButton('Rooftop Jazz Night')).toBeOnTheScreen();
});

test('centers on the last chosen city and prompts without permission', async () => {
  renderMap({
    device: {location: 'denied'},
    preferences: {location: {devicePosition: null, city: PARIS}},
  });

  expect(await findButton('Allow')).toBeOnTheScreen();
  expect(getRegion()).toMatchObject({lat: PARIS.lat, lng: PARIS.lng});
});

test('explains a build without a map key', async () => {
  renderMap({device: {isMapAvailable: false}});

  expect(await screen.findByText('The map isn’t available')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});
