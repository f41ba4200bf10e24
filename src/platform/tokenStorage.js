import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.hereabouts.tokens';

export const tokenStorage = {
  async load() {
    const entry = await getGenericPassword({service: SERVICE});
    return entry ? JSON.parse(entry.password) : null;
  },

  async save({accessToken, refreshToken}) {
    const serializedTokens = JSON.stringify({accessToken, refreshToken});
    await setGenericPassword('tokens', serializedTokens, {
      service: SERVICE,
      // Background fetch reads the tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
};
