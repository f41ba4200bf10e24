import {
  EmptyState,
  Header,
  ListSkeleton,
  PagedList,
  Screen,
} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {useCoinTransactions} from '../../hooks/useRewards';
import {CoinBalanceHero} from './CoinBalanceHero';
import {CoinTransactionRow} from './CoinTransactionRow';

export function CoinHistoryScreen({navigation}) {
  const {user} = useAuth();
  const query = useCoinTransactions();

  return (
    <Screen>
      <Header title="Coin history" onBack={navigation.goBack}>
        <CoinBalanceHero balance={user.coinBalance} />
      </Header>
      <PagedList
        query={query}
        renderItem={({item}) => <CoinTransactionRow transaction={item} />}
        skeleton={<ListSkeleton rowCount={6} imageSize={44} />}
        emptyState={
          <EmptyState
            illustration="coin"
            title="No coins yet"
            message="Finish a daily challenge to earn your first."
            action={{label: 'See challenges', onPress: navigation.goBack}}
          />
        }
      />
    </Screen>
  );
}
