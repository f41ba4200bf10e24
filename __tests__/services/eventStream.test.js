import {AppState} from 'react-native';
import {apiClient, configureApiClient} from '../../src/services/apiClient';
import {
  HEARTBEAT_TIMEOUT_MS,
  openEventStream,
  POLL_INTERVAL_MS,
} from '../../src/services/eventStream';
import {subscribeToUserStream} from '../../src/services/userStream';
import {getOpenStreams} from '../support/eventStreams';

const cleanups = [];

async function openStream() {
  const handlers = {onMessage: jest.fn(), onPoll: jest.fn()};
  const close = openEventStream({
    path: '/draws/1/stream',
    listeners: {message: handlers.onMessage},
    onPoll: handlers.onPoll,
  });
  cleanups.push(close);
  await jest.advanceTimersByTimeAsync(0);
  return {...handlers, close};
}

function dispatchEvent(event) {
  getOpenStreams()[0].dispatch(event);
}

async function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  configureApiClient({
    apiUrl: 'https://api.test',
    tokenStorage: {
      load: async () => ({accessToken: 'first', refreshToken: 'refresh'}),
      save: async () => {},
    },
  });
});

afterEach(() => {
  cleanups.splice(0).forEach(cleanup => cleanup());
  jest.useRealTimers();
});

test('passes parsed event data to the listener', async () => {
  const {onMessage} = await openStream();

  dispatchEvent({type: 'message', data: '{"totalEntries":3}'});

  expect(onMessage).toHaveBeenCalledWith({totalEntries: 3});
});

test('reconnects with a fresh token after a 401', async () => {
  const data = {accessToken: 'second', refreshToken: 'rotated'};
  jest.spyOn(apiClient, 'post').mockResolvedValueOnce({data});
  await openStream();

  dispatchEvent({type: 'error', xhrStatus: 401});
  await jest.advanceTimersByTimeAsync(1001);

  expect(getOpenStreams()[0].options.headers).toEqual({
    Authorization: 'Bearer second',
  });
});

test('polls every 15 s while the stream is down', async () => {
  const {onPoll} = await openStream();

  dispatchEvent({type: 'error', xhrStatus: 0});
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(onPoll).toHaveBeenCalledTimes(2);
});

test('polls once and then stops polling when the stream reopens', async () => {
  const {onPoll} = await openStream();
  dispatchEvent({type: 'error', xhrStatus: 0});
  await jest.advanceTimersByTimeAsync(1001);

  dispatchEvent({type: 'open'});
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(onPoll).toHaveBeenCalledTimes(1);
});

test('replaces a connection that misses its heartbeats', async () => {
  await openStream();
  const [silentSource] = getOpenStreams();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + 1001);

  expect(getOpenStreams()).toHaveLength(1);
  expect(getOpenStreams()[0]).not.toBe(silentSource);
});

test('keeps a connection that receives heartbeats', async () => {
  await openStream();
  const [source] = getOpenStreams();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
  dispatchEvent({type: 'heartbeat'});
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);

  expect(getOpenStreams()[0]).toBe(source);
});

test('closes in the background and reopens in the foreground', async () => {
  await openStream();

  await changeAppState('background');
  expect(getOpenStreams()).toHaveLength(0);

  await changeAppState('active');
  expect(getOpenStreams()).toHaveLength(1);
});

test('neither reconnects nor polls after it is closed', async () => {
  const {onPoll, close} = await openStream();
  dispatchEvent({type: 'error', xhrStatus: 0});

  close();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(getOpenStreams()).toHaveLength(0);
  expect(onPoll).not.toHaveBeenCalled();
});

test('user stream subscribers share one connection until the last unsubscribes', async () => {
  const [unsubscribeFirst, unsubscribeSecond] = [{}, {}].map(
    subscribeToUserStream,
  );
  await jest.advanceTimersByTimeAsync(0);

  unsubscribeFirst();
  expect(getOpenStreams('/me/stream')).toHaveLength(1);

  unsubscribeSecond();
  expect(getOpenStreams('/me/stream')).toHaveLength(0);
});
