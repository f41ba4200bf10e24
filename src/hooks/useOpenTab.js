import {StackActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {navigationRef} from '../navigation/navigationRef';
import {useOrganizerMode} from './useOrganizerMode';

const ORGANIZER_TAB_NAMES = ['Dashboard', 'OrganizerEvents'];

/** Return a function that opens a tab from any screen, in the mode that has it. */
export function useOpenTab() {
  const {setOrganizerMode} = useOrganizerMode();
  return useCallback(
    (name, params) => {
      setOrganizerMode(ORGANIZER_TAB_NAMES.includes(name));
      navigationRef.dispatch(
        StackActions.popTo('Tabs', {screen: name, params}),
      );
    },
    [setOrganizerMode],
  );
}
