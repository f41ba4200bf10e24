import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Photo, Text} from '../../components/ui';
import {spacing} from '../../theme';

/** `row` comes from buildManagedRows. */
export function ManagedEventRow({row}) {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={[row.title, row.time, row.detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(row.routeName, {eventId: row.eventId})}
      style={styles.card}>
      <Photo uri={row.thumbnailUrl} size={72} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color="textSecondary" numberOfLines={2}>
          {row.time}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {row.title}
        </Text>
        {row.detail ? (
          <Text
            variant="caption"
            color={row.needsAttention ? 'dangerText' : 'textSecondary'}
            numberOfLines={2}>
            {row.detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  texts: {flex: 1, gap: 1},
});
