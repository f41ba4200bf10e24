import {StyleSheet, View} from 'react-native';
import {StarRating} from '../../components/community/StarRating';
import {Card, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {formatQuantity} from '../../utils/format';

export function RatingSummary({organizer}) {
  const {displayName, rating, reviewCount} = organizer;

  if (rating === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text variant="hero" isTabular maxFontSizeMultiplier={1.3}>
        {rating.toFixed(1)}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{displayName}</Text>
        <StarRating rating={rating} size={16} />
        <Text variant="caption" color="textSecondary">
          {formatQuantity(reviewCount, 'review')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1, gap: 2},
});
