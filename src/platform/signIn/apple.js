import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {v4 as createUuid} from 'uuid';

const DISPLAY_NAME_KEY = 'signIn.appleDisplayName';

async function authorizeOnIos(nonce) {
  const {identityToken, authorizationCode, fullName} =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // Apple omits the name unless FULL_NAME comes first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
  const nameParts = [fullName?.givenName, fullName?.familyName];
  return {identityToken, authorizationCode, nameParts};
}

async function authorizeOnAndroid(nonce) {
  appleAuthAndroid.configure({
    clientId: Config.APPLE_SERVICES_ID,
    redirectUri: Config.APPLE_REDIRECT_URI,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce,
  });
  const response = await appleAuthAndroid.signIn();
  const name = response.user?.name;
  return {
    identityToken: response.id_token,
    authorizationCode: response.code,
    nameParts: [name?.firstName, name?.lastName],
  };
}

function isCancellation(error) {
  return Platform.OS === 'ios'
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

// Apple sends the name with the first authorization only, so it is stored for
// the case that this sign-in fails and the user tries again.
async function resolveDisplayName(nameParts) {
  const displayName = nameParts.filter(Boolean).join(' ');
  if (!displayName) {
    return (await AsyncStorage.getItem(DISPLAY_NAME_KEY)) ?? undefined;
  }
  await AsyncStorage.setItem(DISPLAY_NAME_KEY, displayName);
  return displayName;
}

export async function requestAppleCredential() {
  // The library sends Apple the SHA-256 of this value; the server hashes it too.
  const nonce = createUuid();
  const authorize = Platform.OS === 'ios' ? authorizeOnIos : authorizeOnAndroid;
  try {
    const {nameParts, ...tokens} = await authorize(nonce);
    return {...tokens, nonce, displayName: await resolveDisplayName(nameParts)};
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export function clearAppleDisplayName() {
  return AsyncStorage.removeItem(DISPLAY_NAME_KEY);
}
