import {
  EmptyState,
  Header,
  ListSkeleton,
  PagedList,
  Screen,
} from '../../components/ui';
import {useBlockedUsers} from '../../hooks/useBlocks';
import {BlockedUserRow} from './BlockedUserRow';

export function BlockedUsersScreen({navigation}) {
  const query = useBlockedUsers();

  return (
    <Screen>
      <Header title="Blocked accounts" onBack={navigation.goBack} />
      <PagedList
        query={query}
        skeleton={<ListSkeleton imageSize={52} />}
        renderItem={({item}) => <BlockedUserRow key={item.id} user={item} />}
        emptyState={
          <EmptyState
            illustration="shield"
            title="No one is blocked"
            message="Block someone from their profile or review to stop seeing their events and reviews."
          />
        }
      />
    </Screen>
  );
}
