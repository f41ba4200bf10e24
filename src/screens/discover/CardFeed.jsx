import {StyleSheet} from 'react-native';
import {
  QueryFallback,
  RefreshStatus,
  ScreenScrollView,
} from '../../components/ui';
import {useBottomInset} from '../../hooks/useBottomInset';
import {spacing} from '../../theme';
import {CardStack} from './CardStack';
import {CardStackSkeleton} from './CardStackSkeleton';
import {EmptyFeed} from './EmptyFeed';
import {SwipeControls} from './SwipeControls';
import {useCardStack} from './useCardStack';
import {SAVE_DIRECTION, SKIP_DIRECTION} from './useSwipeGesture';

export function CardFeed({onShowList}) {
  const bottomInset = useBottomInset();
  const stack = useCardStack();
  const {query, cards, swipeGesture} = stack;
  const hasCards = cards.length > 0;
  const isEmpty = !hasCards && query.data !== undefined && !query.hasNextPage;

  return (
    <ScreenScrollView
      onRefresh={query.refetch}
      contentStyle={[
        styles.content,
        {paddingBottom: bottomInset + spacing.md},
      ]}>
      {(hasCards || isEmpty) && <RefreshStatus query={query} />}
      {hasCards && <CardStack cards={cards} swipeGesture={swipeGesture} />}
      {isEmpty && <EmptyFeed stack={stack} />}
      {!hasCards && !isEmpty && (
        <QueryFallback query={query} skeleton={<CardStackSkeleton />} />
      )}
      {(hasCards || stack.hasSwipes) && (
        <SwipeControls
          canUndo={stack.canUndo}
          canSwipe={hasCards}
          onUndo={stack.undoSwipe}
          onSkip={() => swipeGesture.swipeTopCard(SKIP_DIRECTION)}
          onSave={() => swipeGesture.swipeTopCard(SAVE_DIRECTION)}
          onShowList={onShowList}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, paddingTop: spacing.xs},
});
