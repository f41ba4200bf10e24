import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  BottomBar,
  Button,
  EmptyState,
  ScreenScrollView,
} from '../../components/ui';
import {useOpenTab} from '../../hooks/useOpenTab';
import {formatCoins, formatRanges} from '../../utils/draws';
import {PrizeCard} from './PrizeCard';

export function EntryConfirmation({draw, entry}) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const numbers = `${entry.count === 1 ? 'number is' : 'numbers are'} ${formatRanges([entry])}`;

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration="partyPopper"
          title="You’re in!"
          message={`Your entry ${numbers}. You have ${formatCoins(entry.coinBalance)} left. We’ll tell you the result.`}
        />
        <PrizeCard draw={draw} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="My entries"
          variant="secondary"
          onPress={() => openTab('Rewards', {segment: 'entries'})}
          style={styles.button}
        />
        <Button
          label="Done"
          onPress={navigation.goBack}
          style={styles.button}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
