export const tabScreens = {};
export const publicScreens = {};
export const memberScreens = {};
