import {waitFor} from '@testing-library/react-native';
import {navigationRef} from '../../src/navigation/navigationRef';
import {RootNavigator} from '../../src/navigation/RootNavigator';
import {renderWithProviders} from './renderWithProviders';

const TAB_NAMES = [
  'Dashboard',
  'Discover',
  'Favorites',
  'Map',
  'OrganizerEvents',
  'Profile',
  'Rewards',
];

function createInitialState(route) {
  return TAB_NAMES.includes(route.name)
    ? {routes: [{name: 'Tabs', state: {routes: [route]}}]}
    : {index: 1, routes: [{name: 'Tabs'}, route]};
}

/** Renders the app at the route `name`. Takes `renderWithProviders` options. */
export function renderScreen(name, {params, ...options} = {}) {
  return renderWithProviders(
    <RootNavigator initialState={createInitialState({name, params})} />,
    options,
  );
}

/** Returns the focused route as {name, params}. */
export function getCurrentRoute() {
  return navigationRef.current?.getCurrentRoute();
}

export function waitForRoute(name) {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe(name));
}
