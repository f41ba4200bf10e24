import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {DEFAULT_FILTERS} from '../../../src/utils/filters';
import {findButton, pressControl} from '../../support/controls';
import {buildEvent, buildUser} from '../../support/fixtures';
import {renderScreen} from '../../support/renderScreen';

function waitForFeedQuery(server, expectedQuery) {
  return waitFor(() =>
    expect(server.getRequests('listEvents').at(-1).query).toMatchObject(
      expectedQuery,
    ),
  );
}

test('the empty state widens the radius to the suggestion', async () => {
  const {server} = renderScreen('Discover', {
    responses: {getFeedSuggestion: {radius: 34}},
  });
  await screen.findByText('No events match – widen radius');

  await pressControl('Widen to 34 km');

  await waitForFeedQuery(server, {radius: '34'});
});

test('the empty state clears the filters when no radius helps', async () => {
  const {server} = renderScreen('Discover', {
    preferences: {filters: {...DEFAULT_FILTERS, radiusKm: 40, date: 'today'}},
  });

  await pressControl('Clear filters');

  await waitForFeedQuery(server, {date: 'any', radius: '40'});
});

test('Retry loads the feed after an error', async () => {
  const {server} = renderScreen('Discover', {
    responses: {listEvents: createErrorResponse(503)},
  });
  await findButton('Retry');
  server.setResponses({listEvents: {items: [buildEvent({title: 'Jazz'})]}});

  await pressControl('Retry');

  expect(await screen.findByText('Jazz')).toBeVisible();
});

test('the list view requests the feed without omissions', async () => {
  const {server} = renderScreen('Discover', {events: [buildEvent()]});

  await pressControl('Show as list');

  await waitForFeedQuery(server, {excludeInteracted: 'false'});
});

test('"For you" selects the favorite categories', async () => {
  const {server} = renderScreen('Discover', {
    user: buildUser({categories: ['stage', 'food']}),
  });

  await pressControl('For you', 'checkbox');

  await waitForFeedQuery(server, {category: ['food', 'stage']});
});

test('favorite categories come first in the filter bar', async () => {
  renderScreen('Discover', {user: buildUser({categories: ['stage']})});

  const [, firstCategoryChip] = await screen.findAllByRole('checkbox');

  expect(firstCategoryChip).toHaveAccessibleName('Stage');
});

test('the filter sheet sets the radius and the date', async () => {
  const {server} = renderScreen('Discover');
  await pressControl(/^Filters/);

  fireEvent(await screen.findByLabelText('Distance'), 'slidingComplete', 5);
  await pressControl('Weekend', 'radio');

  await waitForFeedQuery(server, {radius: '5', date: 'weekend'});
});

test('a new device position replaces the cached feed', async () => {
  const devicePosition = {lat: 41.95, lng: -87.65};
  const {server} = renderScreen('Discover', {
    preferences: {location: {devicePosition, city: null, isCityChosen: false}},
    device: {position: {lat: 41.88, lng: -87.63}},
  });

  await waitForFeedQuery(server, {lat: '41.88'});
});

test('asks for a location when there is no position', async () => {
  renderScreen('Discover', {user: null, device: {location: 'denied'}});

  expect(await screen.findByText('Where should we look?')).toBeVisible();
});

test.each([
  [['community'], '25 km · Community'],
  [['food', 'music'], '25 km · 2 categories'],
])('the first chip shows the filter %p as "%s"', async (categoryIds, label) => {
  renderScreen('Discover', {
    preferences: {filters: {...DEFAULT_FILTERS, categoryIds}},
  });

  expect(await screen.findByText(label)).toBeVisible();
});

test('the empty state says that categories narrow it', async () => {
  renderScreen('Discover', {
    preferences: {filters: {...DEFAULT_FILTERS, categoryIds: ['food']}},
  });

  expect(
    await screen.findByText('Nothing new in these categories within 25 km.'),
  ).toBeVisible();
});
