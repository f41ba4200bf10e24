import {tokenStorage} from '../../src/platform/tokenStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, {service}) =>
      entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

test('loads the saved tokens', async () => {
  await tokenStorage.save(TOKENS);

  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('loads null after clear', async () => {
  await tokenStorage.save(TOKENS);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});
