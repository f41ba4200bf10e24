import {useSavedEvents} from '../../hooks/useFavorites';
import {PersonalEventList} from './PersonalEventList';

const EMPTY_STATE = {
  illustration: 'heart',
  title: 'Nothing saved yet',
  message: 'Swipe right on an event, or tap its heart, to keep it here.',
};

export function SavedList() {
  const query = useSavedEvents();
  return <PersonalEventList query={query} emptyState={EMPTY_STATE} />;
}
