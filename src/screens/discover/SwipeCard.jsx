import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows} from '../../theme';
import {EventPoster} from './EventPoster';
import {SwipeLabel} from './SwipeLabel';
import {
  SAVE_DIRECTION,
  SKIP_DIRECTION,
  SWIPE_THRESHOLD,
} from './useSwipeGesture';

export const STACK_OFFSET = 14;

const SCALE_STEP = 0.07;
const PRESSED_SCALE = 0.99;
const OVERLAY_OPACITY = 0.8;
const DEGREES_PER_POINT = 0.04;
const TAP_TOLERANCE = 5;

/** `cardIds` lists the mounted cards, top first. */
export function SwipeCard({event, cardIds, motion}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {cardId, translateX, translateY, isPressed} = motion;
  const index = cardIds.indexOf(event.id);
  const isTop = index === 0;
  const eventId = event.id;

  // 0 on top and 1 behind. It falls as the card above is dragged away.
  const depth = useDerivedValue(() => {
    const isUnderMovingCard = cardIds.slice(0, index).includes(cardId.get());
    const progress = Math.abs(translateX.get()) / (2 * SWIPE_THRESHOLD);
    return Math.min(1, index - (isUnderMovingCard ? Math.min(1, progress) : 0));
  });
  const offsetX = useDerivedValue(() =>
    cardId.get() === eventId ? translateX.get() : 0,
  );
  const cardStyle = useAnimatedStyle(() => {
    const offsetY = cardId.get() === eventId ? translateY.get() : 0;
    const pressScale = isTop && isPressed.get() ? PRESSED_SCALE : 1;
    return {
      transform: [
        {translateX: offsetX.get()},
        {translateY: offsetY + depth.get() * STACK_OFFSET},
        {rotate: `${offsetX.get() * DEGREES_PER_POINT}deg`},
        {scale: (1 - depth.get() * SCALE_STEP) * pressScale},
      ],
    };
  });
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: depth.get() * OVERLAY_OPACITY,
  }));

  function openEvent() {
    // Releasing a drag over the card is not a tap.
    if (Math.abs(offsetX.get()) < TAP_TOLERANCE) {
      navigation.navigate('EventDetail', {eventId});
    }
  }

  return (
    <Animated.View
      testID="swipe-card"
      aria-hidden={!isTop}
      style={[styles.card, isTop ? shadows.floating : styles.inert, cardStyle]}>
      <Pressable
        role="button"
        accessibilityHint="Opens the event"
        disabled={!isTop}
        onPress={openEvent}
        style={styles.content}>
        <EventPoster event={event} />
        <SwipeLabel direction={SAVE_DIRECTION} offsetX={offsetX} />
        <SwipeLabel direction={SKIP_DIRECTION} offsetX={offsetX} />
        <Animated.View
          style={[
            styles.overlay,
            {backgroundColor: colors.border},
            overlayStyle,
          ]}
        />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.swipeCard,
    transformOrigin: 'bottom',
  },
  inert: {pointerEvents: 'none'},
  content: {flex: 1, overflow: 'hidden', borderRadius: radii.swipeCard},
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
