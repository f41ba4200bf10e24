import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {RootNavigator} from '../../../src/navigation/RootNavigator';
import {pressControl} from '../../support/controls';
import {buildEvent, getTimeFromNow} from '../../support/fixtures';
import {
  getCurrentRoute,
  renderScreen,
  waitForRoute,
} from '../../support/renderScreen';
import {
  renderWithProviders,
  setOnline,
} from '../../support/renderWithProviders';

function buildEvents(count) {
  return Array.from({length: count}, (_, index) =>
    buildEvent({title: `Event ${index + 1}`}),
  );
}

/** Only the top card is visible to queries; the others are `aria-hidden`. */
async function findTopCard(title) {
  await screen.findByText(title);
  return screen.getByTestId('swipe-card');
}

async function renderCards(options) {
  const events = buildEvents(5);
  const view = renderScreen('Discover', {events, ...options});
  await findTopCard('Event 1');
  return {...view, events};
}

function dragCard(translationX, velocityX = 0) {
  const position = {translationX, translationY: 0, velocityX};
  return act(async () =>
    fireGestureHandler(getByGestureTestId('card-pan'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      position,
      {state: State.END, ...position},
    ]),
  );
}

test('mounts at most 3 cards', async () => {
  await renderCards({events: buildEvents(20)});

  expect(
    screen.getAllByTestId('swipe-card', {includeHiddenElements: true}),
  ).toHaveLength(3);
});

test('moves the card during a drag without a React commit', async () => {
  const onRender = jest.fn();
  const {queryClient} = renderWithProviders(
    <Profiler id="app" onRender={onRender}>
      <RootNavigator />
    </Profiler>,
    {events: buildEvents(5)},
  );
  const card = await findTopCard('Event 1');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => new Promise(resolve => setTimeout(resolve, 100)));
  const {handlerTag} = getByGestureTestId('card-pan');
  onRender.mockClear();

  await act(async () => {
    for (let translationX = 10; translationX <= 100; translationX += 10) {
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        state: State.ACTIVE,
        translationX,
        translationY: 0,
      });
    }
  });

  await waitFor(() =>
    expect(card.props.jestAnimatedStyle.value.transform).toContainEqual({
      translateX: 100,
    }),
  );
  expect(onRender).not.toHaveBeenCalled();
});

test.each([
  ['a drag right', 'addFavorite', 150, 0],
  ['a drag left', 'addSkip', -150, 0],
  ['a short flick right', 'addFavorite', 40, 900],
])('%s calls %s', async (_, operationId, translationX, velocityX) => {
  const {server, events, device} = await renderCards();

  await dragCard(translationX, velocityX);

  await findTopCard('Event 2');
  await waitFor(() =>
    expect(server.getRequests(operationId)).toMatchObject([
      {params: {id: events[0].id}},
    ]),
  );
  expect(device.haptics).toEqual(['impact']);
});

test('a short drag keeps the card, which the buttons then act on', async () => {
  const {server, events} = await renderCards();

  await dragCard(60);
  await pressControl('Skip');

  await findTopCard('Event 2');
  expect(server.getRequests('addFavorite')).toEqual([]);
  expect(server.getRequests('addSkip')[0].params.id).toBe(events[0].id);
});

test.each([
  ['Save', 'removeFavorite'],
  ['Skip', 'removeSkip'],
])('Undo after %s calls %s and returns the card', async (name, operationId) => {
  const {server} = await renderCards({
    responses: {addFavorite: {isFavorite: true}},
  });
  await pressControl(name);
  await findTopCard('Event 2');

  await pressControl('Undo');

  await findTopCard('Event 1');
  expect(server.getRequests(operationId)).toHaveLength(1);
  expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
});

test('returns the card with the reason when saving fails', async () => {
  const addFavorite = createErrorResponse(503, {message: 'Try again soon.'});
  await renderCards({responses: {addFavorite}});

  await pressControl('Save');

  await screen.findByText('Try again soon.');
  expect(await findTopCard('Event 1')).toBeVisible();
});

test('returns the card without a request when offline', async () => {
  const {server} = await renderCards();
  await setOnline(false);

  await pressControl('Save');

  await screen.findByText('Connect to change your favorites.');
  expect(await findTopCard('Event 1')).toBeVisible();
  expect(server.getRequests('addFavorite')).toEqual([]);
});

test('keeps a guest’s skip on the device until they ask to see it', async () => {
  const {server} = await renderCards({user: null, events: buildEvents(1)});

  await pressControl('Skip');
  await pressControl('Show skipped again');

  await findTopCard('Event 1');
  expect(server.getRequests('addSkip')).toEqual([]);
});

test('asks a guest to sign in before saving', async () => {
  const {server} = await renderCards({user: null});

  await pressControl('Save');

  await waitForRoute('SignIn');
  expect(server.getRequests('addFavorite')).toEqual([]);
});

test('loads the next page before the cards run out', async () => {
  const [firstEvent, secondEvent] = buildEvents(2);
  const listEvents = ({query}) =>
    query.cursor
      ? {items: [secondEvent]}
      : {items: [firstEvent], nextCursor: 'page-2'};
  await renderCards({responses: {listEvents}});

  await pressControl('Skip');

  expect(await findTopCard('Event 2')).toBeVisible();
});

test('marks a running event and omits a cached one that has ended', async () => {
  const startAt = getTimeFromNow(-2);
  const events = [
    buildEvent({title: 'Ended', startAt, endAt: getTimeFromNow(-1)}),
    buildEvent({title: 'Running', startAt}),
  ];
  renderScreen('Discover', {events});

  const card = await findTopCard('Running');

  expect(within(card).getByText('Live now')).toBeVisible();
});

test('a tap opens Event detail', async () => {
  const {events} = await renderCards();

  fireEvent.press(screen.getByText('Event 1'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: {eventId: events[0].id},
  });
});
