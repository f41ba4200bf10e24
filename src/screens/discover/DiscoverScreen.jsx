import {DiscoveryHeader} from '../../components/events/DiscoveryHeader';
import {FilterBar} from '../../components/events/FilterBar';
import {LocationPrompt} from '../../components/LocationPrompt';
import {Screen} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {usePreference} from '../../context/PreferencesContext';
import {useFeedRefetchOnMove} from '../../hooks/useEventFeed';
import {CardFeed} from './CardFeed';
import {ListFeed} from './ListFeed';

export function DiscoverScreen() {
  const {position} = useLocation();
  const [isListView, setIsListView] = usePreference('isListView', false);
  useFeedRefetchOnMove();

  return (
    <Screen>
      <DiscoveryHeader />
      {position ? (
        <>
          <FilterBar />
          {isListView ? (
            <ListFeed onShowCards={() => setIsListView(false)} />
          ) : (
            <CardFeed onShowList={() => setIsListView(true)} />
          )}
        </>
      ) : (
        <LocationPrompt />
      )}
    </Screen>
  );
}
