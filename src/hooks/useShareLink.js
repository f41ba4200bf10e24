import {usePlatform} from '../context/PlatformContext';
import {showToast} from '../utils/toast';

/** Return a function that opens the share sheet with `{title, message, url}`. */
export function useShareLink() {
  const {share} = usePlatform();
  return link =>
    share
      .shareLink(link)
      .catch(() =>
        showToast('Sharing didn’t work. Try again.', {type: 'error'}),
      );
}
