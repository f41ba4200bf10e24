import AsyncStorage from '@react-native-async-storage/async-storage';
import {v4 as uuidv4} from 'uuid';

const INSTALLATION_ID_KEY = 'installationId';

/** Resolve the id of this installation, which serves as its push token. */
export async function getInstallationId() {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installationId = uuidv4();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
