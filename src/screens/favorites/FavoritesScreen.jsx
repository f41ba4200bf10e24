import {SignInPrompt} from '../../components/SignInPrompt';
import {Header, Screen, SegmentedControl} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {FollowingList} from '../community/FollowingList';
import {GoingList} from './GoingList';
import {SavedList} from './SavedList';

const SEGMENTS = [
  {value: 'saved', label: 'Saved', List: SavedList},
  {value: 'going', label: 'Going', List: GoingList},
  {value: 'following', label: 'Following', List: FollowingList},
];

export function FavoritesScreen({navigation, route}) {
  const {user} = useAuth();
  const {value, List} =
    SEGMENTS.find(segment => segment.value === route.params?.segment) ??
    SEGMENTS[0];

  return (
    <Screen>
      <Header title="Favorites">
        {user && (
          <SegmentedControl
            segments={SEGMENTS}
            value={value}
            onChange={segment => navigation.setParams({segment})}
          />
        )}
      </Header>
      {user ? (
        <List />
      ) : (
        <SignInPrompt
          illustration="heart"
          title="Keep your plans in one place"
          message="Sign in to save events, join them and follow organizers."
        />
      )}
    </Screen>
  );
}
