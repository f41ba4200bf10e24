import * as community from '../screens/community/routes';
import * as discover from '../screens/discover/routes';
import * as map from '../screens/map/routes';
import * as organizer from '../screens/organizer/routes';
import * as profile from '../screens/profile/routes';
import * as rewards from '../screens/rewards/routes';

const AREAS = [community, discover, map, organizer, profile, rewards];

function mergeScreens(group) {
  return Object.assign({}, ...AREAS.map(area => area[group]));
}

export const tabScreens = mergeScreens('tabScreens');
export const publicScreens = mergeScreens('publicScreens');
export const memberScreens = mergeScreens('memberScreens');
