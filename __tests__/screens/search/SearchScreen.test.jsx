import {fireEvent, screen} from '@testing-library/react-native';
import {findButton, pressControl} from '../../support/controls';
import {buildEvent} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

async function typeSearch(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

function listSearchTexts(server) {
  return server.getRequests('listEvents').flatMap(({query}) => query.q ?? []);
}

test('sends one trimmed search when typing pauses', async () => {
  const {server} = renderScreen('Search', {
    events: [buildEvent({title: 'Jazz'})],
  });
  const field = await screen.findByRole('searchbox');

  fireEvent.changeText(field, 'r');
  fireEvent.changeText(field, ' r&b 100% ');

  await findButton(/^Jazz,/);
  expect(listSearchTexts(server)).toEqual(['r&b 100%']);
});

test('says when nothing matches', async () => {
  renderScreen('Search');

  await typeSearch('zither');

  expect(await screen.findByText('No events found')).toBeVisible();
});

test('does not show earlier results for a search typed offline', async () => {
  renderScreen('Search', {events: [buildEvent({title: 'Jazz'})]});
  await typeSearch('jazz');
  await findButton(/^Jazz,/);
  await setOnline(false);

  await typeSearch('tacos');

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Jazz,/})).toBeNull();
});

test('a submitted search replaces an older one that differs in case', async () => {
  renderScreen('Search', {preferences: {recentSearches: ['tacos', 'JAZZ']}});

  await typeSearch('jazz');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await pressControl('Clear search');

  const recentTexts = screen.getAllByText(/^(jazz|tacos)$/i);
  expect(recentTexts.map(text => text.props.children)).toEqual([
    'jazz',
    'tacos',
  ]);
});

test('a recent search can be repeated', async () => {
  const {server} = renderScreen('Search', {
    preferences: {recentSearches: ['tacos']},
  });

  await pressControl('tacos');

  await screen.findByText('No events found');
  expect(listSearchTexts(server)).toEqual(['tacos']);
});

test('a recent search can be removed', async () => {
  renderScreen('Search', {preferences: {recentSearches: ['tacos', 'jazz']}});

  await pressControl('Remove tacos');

  expect(screen.queryByText('tacos')).toBeNull();
  expect(screen.getByText('jazz')).toBeVisible();
});

test('a category returns to the feed with that filter', async () => {
  renderScreen('Search');

  await pressControl('Wellness');

  expect(getCurrentRoute().name).toBe('Discover');
  expect(await screen.findByRole('checkbox', {name: 'Wellness'})).toBeChecked();
});
