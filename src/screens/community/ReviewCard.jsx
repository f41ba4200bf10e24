import {StyleSheet, View} from 'react-native';
import {StarRating} from '../../components/community/StarRating';
import {Avatar, Badge, Card, Row, Text} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/format';
import {formatLocalDate} from '../../utils/time';
import {ReviewMenu} from './ReviewMenu';

export function ReviewCard({review}) {
  const {user} = useAuth();
  const {author} = review;
  const authorName = author?.displayName ?? 'Former member';
  const isOwn = Boolean(author) && author.id === user?.id;

  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={authorName} photoUrl={author?.photoUrl} size={36} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {isOwn ? 'You' : authorName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {review.eventTitle}
          </Text>
        </View>
        <ReviewMenu review={review} isOwn={isOwn} style={styles.menu} />
      </Row>
      <Row gap={spacing.sm} isWrapping>
        <StarRating rating={review.rating} />
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatLocalDate(review.createdAt, 'MMM d, yyyy'),
            review.isEdited && 'Edited',
          )}
        </Text>
        {review.hidden && <Badge label="Hidden by a moderator" tone="danger" />}
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  texts: {flex: 1},
  menu: {marginRight: -spacing.sm},
});
