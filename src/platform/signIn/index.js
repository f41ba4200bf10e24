import {clearAppleDisplayName, requestAppleCredential} from './apple';
import {requestFacebookCredential, signOutOfFacebook} from './facebook';
import {requestGoogleCredential, signOutOfGoogle} from './google';

const CREDENTIAL_REQUESTS = {
  google: requestGoogleCredential,
  apple: requestAppleCredential,
  facebook: requestFacebookCredential,
};

export const signIn = {
  /** Resolve the body for `POST /auth/{provider}`, or null on cancel. */
  requestCredential: provider => CREDENTIAL_REQUESTS[provider](),

  /** A provider's failure must not keep the user signed in to the app. */
  async signOut() {
    await Promise.allSettled([
      signOutOfGoogle(),
      signOutOfFacebook(),
      clearAppleDisplayName(),
    ]);
  },
};
