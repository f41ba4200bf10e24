import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 5000});

afterEach(() => {
  clearAllMockStorages();
});
