import {CoinBalanceButton} from '../../components/CoinBalanceButton';
import {SignInPrompt} from '../../components/SignInPrompt';
import {
  Header,
  IconButton,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {ChallengesSegment} from './ChallengesSegment';
import {CoinBalanceHero} from './CoinBalanceHero';
import {EntriesSegment} from './EntriesSegment';

const SEGMENTS = [
  {value: 'challenges', label: 'Challenges'},
  {value: 'entries', label: 'My entries'},
];

export function RewardsScreen({navigation, route}) {
  const {user} = useAuth();
  const segment = route.params?.segment ?? 'challenges';
  const isChallenges = segment === 'challenges';

  if (!user) {
    return (
      <Screen>
        <Header title="Rewards" />
        <SignInPrompt
          illustration="gift"
          title="Earn coins, win prizes"
          message="Daily challenges pay coins that you can spend on prize draws at events near you."
        />
      </Screen>
    );
  }

  const historyButton = (
    <IconButton
      icon="time-outline"
      label="Coin history"
      variant="header"
      onPress={() => navigation.navigate('CoinHistory')}
    />
  );

  return (
    <Screen>
      <Header
        title="Rewards"
        actions={isChallenges ? historyButton : <CoinBalanceButton />}>
        {isChallenges && <CoinBalanceHero balance={user.coinBalance} />}
        <SegmentedControl
          segments={SEGMENTS}
          value={segment}
          onChange={value => navigation.setParams({segment: value})}
        />
      </Header>
      {isChallenges ? <ChallengesSegment /> : <EntriesSegment />}
    </Screen>
  );
}
