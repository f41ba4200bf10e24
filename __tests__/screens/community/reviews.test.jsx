import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {NETWORK_ERROR} from '../../../dev/server/createInMemoryServer';
import {navigationRef} from '../../../src/navigation/navigationRef';
import {findButton, pressControl} from '../../support/controls';
import {
  buildFixture,
  buildUser,
  createUuid,
  getTimeFromNow,
} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

const organizerId = createUuid();
const user = buildUser();
const EVENTS = ['Monday jam', 'Late set'].map(title =>
  buildFixture('ReviewableEvent', {
    title,
    startAt: getTimeFromNow(-48),
    timeZone: 'UTC',
  }),
);
const OWN_REVIEW = buildFixture('ReviewResponse', {
  organizerId,
  eventTitle: 'Monday jam',
  author: {id: user.id, displayName: user.displayName},
  rating: 3,
  text: 'A bit loud.',
});

function renderWithReviews(name, {params, own, responses}) {
  return renderScreen(name, {
    user,
    params: {organizerId, ...params},
    responses: {getOwnReviews: own ?? {}, ...responses},
  });
}

function renderForm(options) {
  return renderWithReviews('WriteReview', {
    own: {reviewableEvents: EVENTS},
    ...options,
  });
}

async function typeReview(text) {
  const input = await screen.findByLabelText('Your review (optional)');
  await userEvent.paste(input, text);
}

test('offers no Write review without an attended event', async () => {
  const {server} = renderWithReviews('Reviews', {});

  await screen.findByText('Reviews appear here after an event has ended.');

  expect(server.getRequests('getOwnReviews')).toHaveLength(1);
  expect(
    screen.queryByRole('button', {name: 'Write review'}),
  ).not.toBeOnTheScreen();
});

test('posts a review of the chosen event and closes the form', async () => {
  const {server} = renderForm();
  await pressControl(/^Late set/, 'radio');
  await pressControl('4 stars', 'radio');
  await typeReview('Great sound.');

  await pressControl('Post review');

  await waitFor(() => expect(getCurrentRoute().name).not.toBe('WriteReview'));
  expect(server.getRequests('createReview')).toMatchObject([
    {params: {id: EVENTS[1].id}, body: {rating: 4, text: 'Great sound.'}},
  ]);
});

test('does not ask for the event that the invitation named', async () => {
  renderForm({params: {eventId: EVENTS[1].id}});

  expect(await screen.findByText('Late set')).toBeOnTheScreen();
  expect(screen.queryByText('Monday jam')).not.toBeOnTheScreen();
});

test('requires a rating', async () => {
  renderForm();

  await pressControl('Post review');

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

test('keeps the text when posting fails', async () => {
  renderForm({responses: {createReview: NETWORK_ERROR}});
  await pressControl('5 stars', 'radio');
  await typeReview('Great sound.');

  await pressControl('Post review');

  await screen.findByText(/can’t reach Hereabouts/);
  expect(screen.getByDisplayValue('Great sound.')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  renderForm();
  await typeReview('Great sound.');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('lists the user’s own review once, before the others', async () => {
  const otherReview = {author: null, rating: 5, text: 'Lovely.'};
  renderWithReviews('Reviews', {
    own: {reviews: [OWN_REVIEW]},
    responses: {listReviews: {items: [otherReview, OWN_REVIEW]}},
  });

  await screen.findByText('You');

  const names = screen.getAllByText(/^(You|Former member)$/);
  expect(names.map(name => name.props.children)).toEqual([
    'You',
    'Former member',
  ]);
});

test('edits the user’s own review', async () => {
  const {server} = renderWithReviews('Reviews', {own: {reviews: [OWN_REVIEW]}});
  await pressControl('Options for your review');
  await pressControl('Edit review');
  await pressControl('5 stars', 'radio');

  await pressControl('Save changes');

  await screen.findByText('Review updated.');
  expect(server.getRequests('updateReview')).toMatchObject([
    {params: {id: OWN_REVIEW.id}, body: {rating: 5, text: 'A bit loud.'}},
  ]);
});

test('removes a review from the list after a confirmed deletion', async () => {
  const {server} = renderWithReviews('Reviews', {own: {reviews: [OWN_REVIEW]}});
  await pressControl('Options for your review');
  await pressControl('Delete review');
  server.setResponses({getOwnReviews: {}});

  await pressControl('Delete');

  await waitFor(() =>
    expect(screen.queryByText('A bit loud.')).not.toBeOnTheScreen(),
  );
  expect(server.getRequests('deleteReview')).toHaveLength(1);
});

test('reviews the invited event when the cached choice lacks it', async () => {
  const [cachedEvent, invitedEvent] = EVENTS;
  const {server} = renderWithReviews('Reviews', {
    own: {reviewableEvents: [cachedEvent]},
  });
  await findButton('Write review');
  server.setResponses({getOwnReviews: {reviewableEvents: EVENTS}});

  act(() =>
    navigationRef.navigate('WriteReview', {
      organizerId,
      eventId: invitedEvent.id,
    }),
  );

  expect(await screen.findByText(invitedEvent.title)).toBeOnTheScreen();
  expect(screen.queryByText(cachedEvent.title)).toBeNull();
});
