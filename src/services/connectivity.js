import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {apiClient} from './apiClient';
import {isConnectionError} from './ApiError';

const HEALTH_PATH = '/health';
const PROBE_INTERVAL_MS = 5000;
const UNAVAILABLE_STATUSES = [502, 503, 504];

function isUnreachableError(error) {
  return (
    isConnectionError(error) || UNAVAILABLE_STATUSES.includes(error.status)
  );
}

/**
 * Keep React Query's onlineManager equal to "the server can be reached", and
 * return a function that stops doing so.
 */
export function startConnectivityMonitor() {
  let probeTimer = null;
  let isProbing = false;
  let isStopped = false;

  function reportReachability(isReachable) {
    clearTimeout(probeTimer);
    if (isStopped) {
      return;
    }
    onlineManager.setOnline(isReachable);
    if (!isReachable) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  async function probeServer() {
    if (isProbing) {
      return;
    }
    isProbing = true;
    const isReachable = await apiClient
      .get(HEALTH_PATH, {isAnonymous: true})
      .then(
        () => true,
        () => false,
      );
    isProbing = false;
    reportReachability(isReachable);
  }

  const interceptorId = apiClient.interceptors.response.use(null, error => {
    if (isUnreachableError(error)) {
      probeServer();
    }
    throw error;
  });

  // NetInfo's own reachability test would call a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === false) {
      reportReachability(false);
    } else if (!onlineManager.isOnline()) {
      probeServer();
    }
  });

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    apiClient.interceptors.response.eject(interceptorId);
    unsubscribeFromNetInfo();
  };
}
