import {useLocation} from '../context/LocationContext';
import {formatDistance} from '../utils/format';
import {getDistanceKm} from '../utils/geo';

/** Computed on the device, so that it is current for cached events too. */
export function useDistanceText({lat, lng}) {
  const {position} = useLocation();
  return position && typeof lat === 'number'
    ? formatDistance(getDistanceKm(position, {lat, lng}))
    : null;
}
