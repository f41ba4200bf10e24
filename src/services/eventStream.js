import {AppState} from 'react-native';
import EventSource from 'react-native-sse';
import {apiClient, refreshTokens} from './apiClient';
import {getTokens} from './tokenStore';

export const POLL_INTERVAL_MS = 15000;
// The server sends a heartbeat every 15 s, so this tolerates one late heartbeat.
export const HEARTBEAT_TIMEOUT_MS = 35000;
const INITIAL_RETRY_DELAY_MS = 1000;

/**
 * Keeps a server-sent stream open while the app is in the foreground.
 *
 * @param {object} options
 * @param {string} options.path API path of the stream.
 * @param {Record<string, (data: object) => void>} options.listeners Handlers by event name.
 * @param {() => void} options.onPoll Fetches the same data by request. Called every
 *   POLL_INTERVAL_MS while the stream is down, and once when it reopens.
 * @returns {() => void} Closes the stream.
 */
export function openEventStream({path, listeners, onPoll}) {
  let currentAttempt = null;
  let source = null;
  let heartbeatTimer = null;
  let retryTimer = null;
  let pollTimer = null;
  let failureCount = 0;
  let isInterrupted = false;

  function connect() {
    disconnect();
    const attempt = getTokens().then(
      tokens => attempt === currentAttempt && createSource(tokens),
      () => attempt === currentAttempt && handleFailure(),
    );
    currentAttempt = attempt;
  }

  function createSource(tokens) {
    source = new EventSource(apiClient.getUri({url: path}), {
      headers: tokens ? {Authorization: `Bearer ${tokens.accessToken}`} : {},
      // The library's own reconnection would reuse an expired token.
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\r\n',
    });
    source.addEventListener('open', handleOpen);
    source.addEventListener('error', handleFailure);
    source.addEventListener('heartbeat', resetHeartbeatTimer);
    source.addEventListener('reconnect', connect);
    for (const [eventName, listener] of Object.entries(listeners)) {
      source.addEventListener(eventName, event =>
        listener(JSON.parse(event.data)),
      );
    }
    resetHeartbeatTimer();
  }

  function disconnect() {
    clearTimeout(heartbeatTimer);
    clearTimeout(retryTimer);
    source?.removeAllEventListeners();
    source?.close();
    source = null;
    currentAttempt = null;
  }

  function stopPolling() {
    clearInterval(pollTimer);
    pollTimer = null;
  }

  function resetHeartbeatTimer() {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(handleFailure, HEARTBEAT_TIMEOUT_MS);
  }

  function handleOpen() {
    stopPolling();
    if (isInterrupted) {
      onPoll();
    }
    isInterrupted = false;
    failureCount = 0;
  }

  function handleFailure(error) {
    disconnect();
    isInterrupted = true;
    pollTimer ??= setInterval(onPoll, POLL_INTERVAL_MS);
    if (error?.xhrStatus === 401) {
      // A failed refresh needs no handling here: the next attempt repeats it.
      refreshTokens().catch(() => {});
    }
    const retryDelay = INITIAL_RETRY_DELAY_MS * 2 ** failureCount;
    retryTimer = setTimeout(connect, Math.min(retryDelay, POLL_INTERVAL_MS));
    failureCount += 1;
  }

  function suspend() {
    disconnect();
    stopPolling();
    isInterrupted = true;
  }

  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      suspend();
    } else if (state === 'active' && !currentAttempt) {
      connect();
    }
  });
  if (AppState.currentState !== 'background') {
    connect();
  }

  return function closeEventStream() {
    appStateSubscription.remove();
    suspend();
  };
}
