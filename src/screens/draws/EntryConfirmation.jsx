import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  BottomBar,
  Button,
  EmptyState,
  ScreenScrollView,
} from '../../components/ui';
import {useOpenRewards} from '../../hooks/useRewards';
import {formatCoins, formatRanges} from '../../utils/draws';
import {PrizeCard} from './PrizeCard';

export function EntryConfirmation({draw, entry}) {
  const navigation = useNavigation();
  const openRewards = useOpenRewards();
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
          onPress={() => openRewards('entries')}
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
