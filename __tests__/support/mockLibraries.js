jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  'react-native-sse',
  () => require('./FakeEventSource').FakeEventSource,
);

// A throttled write of one test's cache would land in the next test's storage.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const library = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: options =>
      library.createAsyncStoragePersister({...options, throttleTime: 0}),
  };
});

// The test renderer has no native views, and so no handle for a sheet's list.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
