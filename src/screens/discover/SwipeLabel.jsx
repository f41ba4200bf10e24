import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {Icon, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows, spacing} from '../../theme';
import {SAVE_DIRECTION, SWIPE_THRESHOLD} from './useSwipeGesture';

const SAVE_LABEL = {
  text: 'Save',
  icon: 'heart',
  background: 'liveBackground',
  content: 'white',
};
const SKIP_LABEL = {
  text: 'Skip',
  icon: 'close',
  background: 'white',
  content: 'navy',
};

/** Fades in as `offsetX` approaches the swipe threshold in `direction`. */
export function SwipeLabel({direction, offsetX}) {
  const {colors} = useTheme();
  const isSave = direction === SAVE_DIRECTION;
  const {text, icon, background, content} = isSave ? SAVE_LABEL : SKIP_LABEL;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      offsetX.get() * direction,
      [SWIPE_THRESHOLD / 5, SWIPE_THRESHOLD],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        isSave ? styles.save : styles.skip,
        {backgroundColor: colors[background]},
        fadeStyle,
      ]}>
      <Icon name={icon} size={26} color={content} />
      <Text variant="display" color={content} allowFontScaling={false}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  save: {left: spacing.xl, transform: [{rotate: '-10deg'}]},
  skip: {right: spacing.xl, transform: [{rotate: '10deg'}]},
});
