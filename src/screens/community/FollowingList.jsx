import {useNavigation} from '@react-navigation/native';
import {EmptyState, ListSkeleton, PagedList} from '../../components/ui';
import {useFollowedOrganizers} from '../../hooks/useFollows';
import {FollowingRow} from './FollowingRow';

export function FollowingList() {
  const navigation = useNavigation();
  const query = useFollowedOrganizers();

  return (
    <PagedList
      query={query}
      skeleton={<ListSkeleton imageSize={52} />}
      renderItem={({item}) => <FollowingRow organizer={item} />}
      emptyState={
        <EmptyState
          illustration="megaphone"
          title="Not following anyone yet"
          message="Follow an organizer to hear when they publish a new event."
          action={{
            label: 'Find events',
            onPress: () => navigation.navigate('Discover'),
          }}
        />
      }
    />
  );
}
