import {useNavigation} from '@react-navigation/native';
import {EmptyState, ListSkeleton, PagedList} from '../../components/ui';
import {useLiveEnteredDraws} from '../../hooks/useLiveDraws';
import {EnteredDrawCard} from './EnteredDrawCard';
import {WinCard} from './WinCard';

function isUncollectedWin(draw) {
  return draw.viewer.isWinner && draw.redemption.redeemedAt === null;
}

export function EntriesSegment() {
  const navigation = useNavigation();
  const query = useLiveEnteredDraws();

  return (
    <PagedList
      query={query}
      // The key keeps a recycled row from counting up from another draw's total.
      renderItem={({item}) =>
        isUncollectedWin(item) ? (
          <WinCard key={item.id} draw={item} />
        ) : (
          <EnteredDrawCard key={item.id} draw={item} />
        )
      }
      skeleton={<ListSkeleton imageSize={64} />}
      emptyState={
        <EmptyState
          illustration="tickets"
          title="No entries yet"
          message="Look for events with a prize draw, and spend your coins to enter."
          action={{
            label: 'Find events',
            onPress: () => navigation.navigate('Discover'),
          }}
        />
      }
    />
  );
}
