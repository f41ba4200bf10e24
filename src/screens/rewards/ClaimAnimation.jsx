import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {RewardBadge} from './RewardBadge';

const DURATION_MS = 1100;
const RISE_DISTANCE = 64;

/** The claimed reward rises from its row and fades, once, on mount. */
export function ClaimAnimation({reward}) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      {translateY: -RISE_DISTANCE * progress.get()},
      {scale: interpolate(progress.get(), [0, 0.4, 1], [1, 1.4, 1.2])},
    ],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {duration: DURATION_MS, easing: Easing.out(Easing.quad)}),
    );
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[styles.overlay, animatedStyle]}>
      <RewardBadge reward={reward} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', right: 0, pointerEvents: 'none'},
});
