import {GoogleSignin} from '@react-native-google-signin/google-signin';
import Config from 'react-native-config';

function configureGoogle() {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
}

export async function requestGoogleCredential() {
  configureGoogle();
  await GoogleSignin.hasPlayServices();
  const {type, data} = await GoogleSignin.signIn();
  return type === 'cancelled' ? null : {identityToken: data.idToken};
}

export async function signOutOfGoogle() {
  configureGoogle();
  await GoogleSignin.signOut();
}
