import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue, withSpring, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

export const SAVE_DIRECTION = 1;
export const SKIP_DIRECTION = -1;
export const SWIPE_THRESHOLD = 110;

const ACTIVATION_OFFSET = 10;
// A flick counts as the distance that it would travel in this time.
const VELOCITY_PROJECTION_SECONDS = 0.15;
const EXIT_TIMING = {duration: 220};
const RETURN_SPRING = {duration: 350, dampingRatio: 0.8};

/**
 * Moves one card at a time on the UI thread. `motion.cardId` names that card,
 * so removing it from the stack needs no reset that could flash on screen.
 *
 * @param {string | undefined} topCardId
 * @param {(cardId: string, direction: number) => void} onSwipe Called once the
 *   card has left the screen. It stays there until `returnCard` is called.
 */
export function useSwipeGesture(topCardId, onSwipe) {
  const exitDistance = useWindowDimensions().width * 1.4;
  const cardId = useSharedValue(null);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const isPressed = useSharedValue(false);
  const exitingCardId = useSharedValue(null);

  /** Returns false if there is no top card, or if it is already leaving. */
  function acquireTopCard() {
    'worklet';
    if (!topCardId || exitingCardId.get() === topCardId) {
      return false;
    }
    if (cardId.get() !== topCardId) {
      cardId.set(topCardId);
      translateX.set(0);
      translateY.set(0);
    }
    return true;
  }

  function swipeTopCard(direction) {
    'worklet';
    if (acquireTopCard()) {
      exitingCardId.set(topCardId);
      translateX.set(
        withTiming(direction * exitDistance, EXIT_TIMING, () =>
          scheduleOnRN(onSwipe, topCardId, direction),
        ),
      );
    }
  }

  function centerCard() {
    'worklet';
    translateX.set(withSpring(0, RETURN_SPRING));
    translateY.set(withSpring(0, RETURN_SPRING));
  }

  /** Brings a card back from the side where it left. */
  function returnCard(returningCardId, direction) {
    exitingCardId.set(null);
    cardId.set(returningCardId);
    translateX.set(direction * exitDistance);
    centerCard();
  }

  function resetMotion() {
    exitingCardId.set(null);
    cardId.set(null);
  }

  const gesture = Gesture.Pan()
    .withTestId('card-pan')
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onBegin(() => isPressed.set(true))
    .onUpdate(({translationX, translationY}) => {
      if (acquireTopCard()) {
        translateX.set(translationX);
        translateY.set(translationY / 4);
      }
    })
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isSwipe =
        isCompleted &&
        Math.abs(projectedX) >= SWIPE_THRESHOLD &&
        Math.sign(projectedX) === Math.sign(translationX);
      if (isSwipe) {
        swipeTopCard(Math.sign(projectedX));
      } else if (acquireTopCard()) {
        centerCard();
      }
    })
    .onFinalize(() => isPressed.set(false));

  return {
    gesture,
    motion: {cardId, translateX, translateY, isPressed},
    swipeTopCard,
    returnCard,
    resetMotion,
  };
}
