import {fireEvent, screen} from '@testing-library/react-native';
import {findButton, pressControl} from '../../support/controls';
import {buildEvent, getTimeFromNow} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

const PAST_TIMES = {startAt: getTimeFromNow(-5), endAt: getTimeFromNow(-2)};

function renderSaved(items) {
  return renderScreen('Favorites', {responses: {listFavorites: {items}}});
}

test('lists upcoming events before one that ended since the fetch', async () => {
  renderSaved([
    buildEvent({title: 'Old show', ...PAST_TIMES}),
    buildEvent({title: 'New show'}),
  ]);
  await screen.findByText('Old show');

  const texts = screen.getAllByText(/^(Upcoming|Past|\w+ show)$/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Upcoming',
    'New show',
    'Past',
    'Old show',
  ]);
});

test.each([
  ['Going', {isJoined: true}],
  ['Waitlist · 2nd', {waitlistPosition: 2}],
  ['Cancelled', {status: 'cancelled', isJoined: true}],
  ['Ended', PAST_TIMES],
  ['Prize draw', {hasOpenDraw: true}],
  ['Changes in review', {status: 'submitted', hasChangesInReview: true}],
])('labels a row "%s"', async (label, overrides) => {
  renderSaved([buildEvent({title: 'Jazz', ...overrides})]);

  const row = await findButton(/^Jazz,/);

  expect(row).toHaveTextContent(new RegExp(`${label}$`));
});

test('keeps the list under the offline banner', async () => {
  renderSaved([buildEvent({title: 'Jazz'})]);
  await screen.findByText('Jazz');

  await setOnline(false);

  expect(screen.getByText(/^You’re offline/)).toBeVisible();
  expect(screen.getByText('Jazz')).toBeVisible();
});

test('an empty list leads to Discover', async () => {
  renderSaved([]);

  await pressControl('Discover events');

  expect(getCurrentRoute().name).toBe('Discover');
});

test('Going invites a review of an attended event', async () => {
  const event = buildEvent({...PAST_TIMES, isJoined: true, canReview: true});
  renderScreen('Favorites', {
    responses: {listParticipations: {items: [event]}},
  });

  fireEvent.press(await screen.findByRole('tab', {name: 'Going'}));
  await pressControl(/^Write review/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'WriteReview',
    params: {organizerId: event.organizer.id, eventId: event.id},
  });
});

test('a guest is offered sign-in, and no list is requested', async () => {
  const {server} = renderScreen('Favorites', {user: null});

  expect(await findButton('Sign in')).toBeVisible();
  expect(server.getRequests('listFavorites')).toEqual([]);
});

test('keeps its segment while another tab is open', async () => {
  renderScreen('Favorites', {params: {segment: 'going'}});

  await pressControl('Profile', 'tab');
  await pressControl('Favorites', 'tab');

  expect(await screen.findByRole('tab', {name: 'Going'})).toBeSelected();
});

test('marks a saved event in its row', async () => {
  renderSaved([buildEvent({title: 'Jazz', isFavorite: true})]);

  expect(await findButton(/^Jazz,.*Saved$/)).toBeVisible();
});
