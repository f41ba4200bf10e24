import {StyleSheet} from 'react-native';
import {Badge, Icon, Photo, Row, Text} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {useTheme} from '../../context/ThemeContext';
import {getCategory} from '../../data/categories';
import {useDistanceText} from '../../hooks/useDistanceText';
import {useNow} from '../../hooks/useNow';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../theme';
import {getAvailabilityBadge} from '../../utils/eventAvailability';
import {formatEventEnd, formatEventStart, isLive} from '../../utils/eventTime';
import {joinDetails} from '../../utils/format';
import {PosterFooter} from './PosterFooter';

const MAX_FONT_SCALE = 1.4;
const SCRIM_LOCATIONS = [0, 0.42, 1];

/** The face of a swipe card. */
export function EventPoster({event}) {
  const {Gradient} = usePlatform();
  const {colors} = useTheme();
  const now = useNow();
  const distanceText = useDistanceText(event);
  const isCompact = useIsShortWindow();
  const isLiveNow = isLive(event, now);
  const availabilityBadge = getAvailabilityBadge(event, now);
  const timeText = isLiveNow
    ? `Until ${formatEventEnd(event, now)}`
    : formatEventStart(event, now);

  return (
    <Photo uri={event.coverUrl} style={styles.poster}>
      <Row isWrapping gap={spacing.sm} style={styles.badges}>
        {isLiveNow && <Badge label="Live now" tone="live" />}
        <Badge label={getCategory(event.categoryId).name} tone="image" />
        {availabilityBadge && (
          <Badge label={availabilityBadge.label} tone="image" />
        )}
      </Row>
      <Gradient
        colors={[colors.scrimClear, colors.scrimMedium, colors.scrimStrong]}
        locations={SCRIM_LOCATIONS}
        style={[styles.details, isCompact && styles.compactDetails]}>
        <Text
          variant="bodyStrong"
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {timeText}
        </Text>
        <Text
          variant={isCompact ? 'title' : 'display'}
          color="onImage"
          numberOfLines={isCompact ? 2 : 3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {event.title}
        </Text>
        <Row gap={6}>
          <Icon name="location" size={16} color="onImage" />
          <Text
            color="onImage"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.venue}>
            {joinDetails(event.venueName, distanceText)}
          </Text>
        </Row>
        <PosterFooter event={event} />
      </Gradient>
    </Photo>
  );
}

const styles = StyleSheet.create({
  poster: {flex: 1, justifyContent: 'flex-end'},
  badges: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
  },
  details: {gap: spacing.xs, padding: 20, paddingTop: 110},
  compactDetails: {gap: 2, padding: spacing.lg, paddingTop: 72},
  venue: {flex: 1},
});
