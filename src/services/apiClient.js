import axios from 'axios';
import {ApiError, convertToApiError} from './ApiError';
import {
  clearTokens,
  configureTokenStore,
  getSessionId,
  getTokens,
  saveTokens,
} from './tokenStore';

const REQUEST_TIMEOUT_MS = 15000;

/**
 * Sends the access token, refreshes it once on a 401, and rejects with
 * ApiError. A request with `isAnonymous: true` carries no token.
 */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `category=a&category=b`.
  paramsSerializer: {indexes: null},
});

const sessionExpiryListeners = new Set();
let refreshPromise = null;

export function configureApiClient({apiUrl, tokenStorage}) {
  apiClient.defaults.baseURL = apiUrl;
  configureTokenStore(tokenStorage);
}

/** Call `listener` when the server refuses the refresh token. */
export function subscribeToSessionExpiry(listener) {
  sessionExpiryListeners.add(listener);
  return () => sessionExpiryListeners.delete(listener);
}

/** Rotate the tokens. Concurrent callers share one request. */
export function refreshTokens() {
  refreshPromise ??= rotateTokens().finally(() => {
    refreshPromise = null;
  });
  return refreshPromise;
}

async function rotateTokens() {
  const tokens = await getTokens();
  if (!tokens) {
    return;
  }
  // The user can sign out or switch accounts while the request is in flight.
  const isSameSession = async () => (await getTokens()) === tokens;
  try {
    const {data} = await apiClient.post(
      '/auth/refresh',
      {refreshToken: tokens.refreshToken},
      {isAnonymous: true},
    );
    if (await isSameSession()) {
      await saveTokens(data);
    }
  } catch (error) {
    if (error.status === 401 && (await isSameSession())) {
      await clearTokens();
      sessionExpiryListeners.forEach(listener => listener());
    }
    throw error;
  }
}

function buildAuthorization(tokens) {
  return `Bearer ${tokens.accessToken}`;
}

// A request that outlives its session must neither be retried with the next
// account's token nor put its response into that account's cache.
function assertCurrentSession({sessionId}) {
  if (sessionId !== undefined && sessionId !== getSessionId()) {
    const message = 'You were signed out before that finished.';
    throw new ApiError({code: 'signed_out', message, status: 401});
  }
}

async function attachAccessToken(config) {
  const tokens = config.isAnonymous ? null : await getTokens();
  assertCurrentSession(config);
  if (tokens) {
    config.sessionId = getSessionId();
    config.headers.set('Authorization', buildAuthorization(tokens));
  }
  return config;
}

function handleResponse(response) {
  assertCurrentSession(response.config);
  return response;
}

async function handleResponseError(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) {
    throw error;
  }
  const {config, response} = error;
  const sentAuthorization = config?.headers.get('Authorization');
  const tokens = await getTokens();
  const canRetry = sentAuthorization && tokens && !config.isRetry;
  if (response?.status !== 401 || !canRetry) {
    throw convertToApiError(error);
  }
  // A different token means that another request has already refreshed.
  if (sentAuthorization === buildAuthorization(tokens)) {
    await refreshTokens();
  }
  return apiClient.request({...config, isRetry: true});
}

apiClient.interceptors.request.use(attachAccessToken);
apiClient.interceptors.response.use(handleResponse, handleResponseError);
