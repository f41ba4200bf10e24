import {useAuth} from '../context/AuthContext';
import {usePreference} from '../context/PreferencesContext';

/** The mode selects the tab set. Only the organizer role has it. */
export function useOrganizerMode() {
  const {user} = useAuth();
  const [isSelected, setOrganizerMode] = usePreference(
    'isOrganizerMode',
    false,
  );
  return {
    isOrganizerMode: isSelected && user?.role === 'organizer',
    setOrganizerMode,
  };
}
