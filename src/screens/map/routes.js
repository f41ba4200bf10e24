import {MapScreen} from './MapScreen';

export const tabScreens = {Map: MapScreen};
export const publicScreens = {};
export const memberScreens = {};
