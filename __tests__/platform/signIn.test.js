import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import {LoginManager} from 'react-native-fbsdk-next';

import {signIn} from '../../src/platform/signIn';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
    ResponseType: {ALL: 'ALL'},
    Scope: {ALL: 'ALL'},
  },
}));
jest.mock('react-native-fbsdk-next', () => ({
  LoginManager: {logInWithPermissions: jest.fn(), logOut: jest.fn()},
  AccessToken: {getCurrentAccessToken: async () => ({accessToken: 'access'})},
  AuthenticationToken: {
    getAuthenticationTokenIOS: async () => ({authenticationToken: 'jwt'}),
  },
}));

function mockAppleAuthorization(givenName = null, familyName = null) {
  appleAuth.performRequest.mockResolvedValue({
    identityToken: 'jwt',
    authorizationCode: 'code',
    fullName: {givenName, familyName},
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('Google', () => {
  test('resolves the identity token', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: {idToken: 'jwt'},
    });

    expect(await signIn.requestCredential('google')).toEqual({
      identityToken: 'jwt',
    });
  });

  test('resolves null on cancel', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await signIn.requestCredential('google')).toBeNull();
  });

  test('rejects without Play services', async () => {
    const error = new Error('PLAY_SERVICES_NOT_AVAILABLE');
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(error);

    await expect(signIn.requestCredential('google')).rejects.toBe(error);
  });
});

describe('Apple', () => {
  test('resolves the tokens, raw nonce and name on iOS', async () => {
    mockAppleAuthorization('Zoë', 'Kim');

    expect(await signIn.requestCredential('apple')).toEqual({
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: appleAuth.performRequest.mock.lastCall[0].nonce,
      displayName: 'Zoë Kim',
    });
  });

  test('resolves the tokens, raw nonce and name on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'jwt',
      code: 'code',
      user: {name: {firstName: 'Zoë'}},
    });

    expect(await signIn.requestCredential('apple')).toEqual({
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: appleAuthAndroid.configure.mock.lastCall[0].nonce,
      displayName: 'Zoë',
    });
  });

  test('resends the name when a second authorization omits it', async () => {
    mockAppleAuthorization('Zoë', 'Kim');
    await signIn.requestCredential('apple');
    mockAppleAuthorization();

    const credential = await signIn.requestCredential('apple');

    expect(credential.displayName).toBe('Zoë Kim');
  });

  test('forgets the name at sign-out', async () => {
    mockAppleAuthorization('Zoë', 'Kim');
    await signIn.requestCredential('apple');
    mockAppleAuthorization();

    await signIn.signOut();

    const credential = await signIn.requestCredential('apple');
    expect(credential.displayName).toBeUndefined();
  });

  test('resolves null on cancel on iOS', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1001'});

    expect(await signIn.requestCredential('apple')).toBeNull();
  });

  test('resolves null on cancel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    appleAuthAndroid.signIn.mockRejectedValue(
      new Error('E_SIGNIN_CANCELLED_ERROR'),
    );

    expect(await signIn.requestCredential('apple')).toBeNull();
  });

  test('rejects on any other error', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1004'});

    await expect(signIn.requestCredential('apple')).rejects.toEqual({
      code: '1004',
    });
  });
});

describe('Facebook', () => {
  beforeEach(() => {
    LoginManager.logInWithPermissions.mockResolvedValue({isCancelled: false});
  });

  test('resolves the identity token and nonce on iOS', async () => {
    expect(await signIn.requestCredential('facebook')).toEqual({
      identityToken: 'jwt',
      nonce: LoginManager.logInWithPermissions.mock.lastCall[2],
    });
  });

  test('resolves the access token on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await signIn.requestCredential('facebook')).toEqual({
      accessToken: 'access',
    });
  });

  test('resolves null on cancel', async () => {
    LoginManager.logInWithPermissions.mockResolvedValue({isCancelled: true});

    expect(await signIn.requestCredential('facebook')).toBeNull();
  });
});

test('sign-out resolves when a provider fails', async () => {
  GoogleSignin.signOut.mockRejectedValueOnce(new Error('NETWORK_ERROR'));

  await expect(signIn.signOut()).resolves.toBeUndefined();
});
