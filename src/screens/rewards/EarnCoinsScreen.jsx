import {Header, Screen} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {ChallengesSegment} from './ChallengesSegment';
import {CoinBalanceHero} from './CoinBalanceHero';

/** The challenges as a stack screen, so that Back returns to the draw. */
export function EarnCoinsScreen({navigation}) {
  const {user} = useAuth();

  return (
    <Screen>
      <Header title="Earn coins" onBack={navigation.goBack}>
        <CoinBalanceHero balance={user.coinBalance} />
      </Header>
      <ChallengesSegment />
    </Screen>
  );
}
