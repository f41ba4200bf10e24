import {getDeviceTimeZone} from '../utils/time';
import {apiClient} from './apiClient';

/** @returns {Promise<import('./apiTypes').SignInResponse>} */
export async function createSession(provider, credential) {
  const {data} = await apiClient.post(
    `/auth/${provider}`,
    {...credential, timeZone: getDeviceTimeZone()},
    {isAnonymous: true},
  );
  return data;
}

export async function revokeSession(refreshToken) {
  await apiClient.post('/auth/sign-out', {refreshToken}, {isAnonymous: true});
}

export async function fetchCurrentUser() {
  const {data} = await apiClient.get('/me');
  return data;
}

export async function updateCurrentUser(changes) {
  const {data} = await apiClient.patch('/me', changes);
  return data;
}

export async function reportAppOpen(position) {
  await apiClient.post('/me/app-opens', {
    timeZone: getDeviceTimeZone(),
    ...position,
  });
}
