import {StyleSheet} from 'react-native';
import {illustrations} from '../../assets/illustrations';
import {Avatar, Badge, Icon, Row, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {formatJoinCount} from '../../utils/eventAvailability';

const TEXT_PROPS = {color: 'onImage', maxFontSizeMultiplier: 1.3};

/** The organizer and rating, beside the draw or the number of people going. */
export function PosterFooter({event}) {
  const {displayName, photoUrl, rating} = event.organizer;
  return (
    <Row gap={spacing.sm} style={styles.footer}>
      <Avatar name={displayName} photoUrl={photoUrl} size={26} />
      <Row gap={spacing.xs} style={styles.organizer}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          style={styles.name}
          {...TEXT_PROPS}>
          {displayName}
        </Text>
        {rating !== null && (
          <>
            <Icon name="star" size={14} color="star" style={styles.star} />
            <Text
              variant="caption"
              aria-label={`Rated ${rating.toFixed(1)}`}
              {...TEXT_PROPS}>
              {rating.toFixed(1)}
            </Text>
          </>
        )}
      </Row>
      {event.hasOpenDraw ? (
        <Badge label="Prize draw" tone="accent" image={illustrations.gift} />
      ) : (
        <Text variant="caption" {...TEXT_PROPS}>
          {formatJoinCount(event)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: spacing.sm},
  organizer: {flex: 1},
  name: {flexShrink: 1},
  star: {marginLeft: spacing.xs},
});
