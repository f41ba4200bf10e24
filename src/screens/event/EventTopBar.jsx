import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HeaderPattern, IconButton, Row, Text} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {useTheme} from '../../context/ThemeContext';
import {useShareEvent} from '../../hooks/useShareEvent';
import {radii, sizes, spacing} from '../../theme';
import {isPublic} from '../../utils/eventAvailability';
import {HERO_OVERLAP, useHeroHeight} from './EventHero';
import {EventMenuButton} from './EventMenuButton';

const FADE_DISTANCE = 60;

/** Buttons over the images, on a bar that appears as the images scroll away. */
export function EventTopBar({event, scrollY, onBack}) {
  const {Gradient} = usePlatform();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const shareEvent = useShareEvent();
  const barHeight = top + spacing.sm + sizes.touchTarget + spacing.lg;
  const fadeEndY = useHeroHeight() - HERO_OVERLAP - barHeight;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollY.get(),
      [fadeEndY - FADE_DISTANCE, fadeEndY],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={[styles.bar, {height: barHeight}]}>
      <Gradient
        colors={[colors.backdrop, colors.scrimClear]}
        style={[styles.statusBarScrim, {height: top * 1.5}]}
      />
      <Animated.View
        style={[
          styles.background,
          {backgroundColor: colors.header},
          fadeStyle,
        ]}>
        <HeaderPattern />
      </Animated.View>
      <Row gap={spacing.sm} style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="image"
          onPress={onBack}
        />
        <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
          <Text
            variant="heading"
            color="headerText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {event.title}
          </Text>
        </Animated.View>
        <IconButton
          icon="share-outline"
          label="Share"
          variant="image"
          disabled={!event.shareUrl || !isPublic(event)}
          onPress={() => shareEvent(event)}
        />
        {!event.isOwn && <EventMenuButton event={event} onBlocked={onBack} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
  },
  statusBarScrim: {position: 'absolute', top: 0, left: 0, right: 0},
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  buttons: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  title: {flex: 1, paddingLeft: spacing.xs},
});
