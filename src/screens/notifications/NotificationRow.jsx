import {StyleSheet, View} from 'react-native';
import {Card, Illustration, Row, Text, Tile} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme';
import {formatTimeAgo} from '../../utils/time';

const ILLUSTRATIONS = {
  new_event: 'sparkles',
  draw_result: 'gift',
  reminder: 'bell',
  event_status: 'calendar',
  announcement: 'megaphone',
  moderation: 'shield',
};

export function NotificationRow({notification, now, onPress}) {
  const {colors} = useTheme();
  const {type, title, body, createdAt, readAt} = notification;
  const isUnread = readAt === null;
  const timeAgo = formatTimeAgo(createdAt, now);

  return (
    <Card
      accessible
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${timeAgo}`}
      onPress={onPress}
      style={styles.card}>
      <Tile
        size={48}
        background={isUnread ? 'accentBackground' : 'surfaceVariant'}>
        <Illustration name={ILLUSTRATIONS[type]} size={28} />
      </Tile>
      <View style={styles.texts}>
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {body}
        </Text>
        <Row gap={6}>
          {isUnread && (
            <View
              style={[styles.dot, {backgroundColor: colors.liveBackground}]}
            />
          )}
          <Text variant="badge" color={isUnread ? 'text' : 'textSecondary'}>
            {timeAgo}
          </Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  texts: {flex: 1, gap: 3},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});
