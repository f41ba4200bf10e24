import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {STACK_OFFSET, SwipeCard} from './SwipeCard';

const MAX_MOUNTED_CARDS = 3;

export function CardStack({cards, swipeGesture}) {
  const mountedCards = cards.slice(0, MAX_MOUNTED_CARDS);
  const cardIds = mountedCards.map(event => event.id);

  // A later sibling is drawn above an earlier one, so the top card comes last.
  return (
    <GestureDetector gesture={swipeGesture.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.stack}>
        {mountedCards.reverse().map(event => (
          <SwipeCard
            key={event.id}
            event={event}
            cardIds={cardIds}
            motion={swipeGesture.motion}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stack: {flex: 1, minHeight: 230, marginBottom: STACK_OFFSET, zIndex: 1},
});
