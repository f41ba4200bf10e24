import {Linking} from 'react-native';
import {usePlatform} from '../context/PlatformContext';
import {showToast} from '../utils/toast';

/** Return a function that opens an absolute URL, or a path on the server. */
export function useOpenWebPage() {
  const {apiUrl} = usePlatform();
  return address =>
    Linking.openURL(address.startsWith('/') ? apiUrl + address : address).catch(
      () => showToast('That link couldn’t be opened.', {type: 'error'}),
    );
}
