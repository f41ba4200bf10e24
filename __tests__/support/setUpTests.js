import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

configure({asyncUtilTimeout: 5000});

// React Query notifies components from a timer, which is outside any act().
notifyManager.setNotifyFunction(notify => act(notify));

// The bottom sheet library causes a warning on every render.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

// The end of a tab transition would set state from a timer, outside any act().
NativeModules.NativeAnimatedModule.startAnimatingNode = () => {};

beforeEach(() => {
  clearAllMockStorages();
});
