import {Platform} from 'react-native';
import {
  AccessToken,
  AuthenticationToken,
  LoginManager,
} from 'react-native-fbsdk-next';
import {v4 as createUuid} from 'uuid';

const PERMISSIONS = ['public_profile', 'email'];

export async function requestFacebookCredential() {
  const nonce = createUuid();
  const {isCancelled} = await LoginManager.logInWithPermissions(
    PERMISSIONS,
    'limited',
    nonce,
  );
  if (isCancelled) {
    return null;
  }
  // Limited Login, which issues an identity token, exists on iOS only.
  if (Platform.OS === 'ios') {
    const token = await AuthenticationToken.getAuthenticationTokenIOS();
    return {identityToken: token.authenticationToken, nonce};
  }
  const {accessToken} = await AccessToken.getCurrentAccessToken();
  return {accessToken};
}

export async function signOutOfFacebook() {
  LoginManager.logOut();
}
