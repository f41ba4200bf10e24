import {useLocation} from '../context/LocationContext';
import {usePlatform} from '../context/PlatformContext';
import {Notice} from './ui';

const PROBLEMS = {
  denied: {
    message: 'Hereabouts can’t see your location.',
    actionLabel: 'Allow',
  },
  blocked: {
    message: 'Location is off for Hereabouts in your phone’s settings.',
    actionLabel: 'Open settings',
  },
  timeout: {
    message: 'Finding your location took too long.',
    actionLabel: 'Try again',
  },
  unavailable: {
    message: 'Your phone can’t find its location. Is location turned on?',
    actionLabel: 'Try again',
  },
};

/** Says why there is no device position, with the way to fix it. */
export function LocationNotice({style}) {
  const {openSystemSettings} = usePlatform();
  const {status, requestDeviceLocation} = useLocation();
  const problem = PROBLEMS[status];
  if (!problem) {
    return null;
  }
  const onPress =
    status === 'blocked' ? openSystemSettings : requestDeviceLocation;
  return (
    <Notice
      icon="navigate-outline"
      message={problem.message}
      action={{label: problem.actionLabel, onPress: () => onPress()}}
      style={style}
    />
  );
}
