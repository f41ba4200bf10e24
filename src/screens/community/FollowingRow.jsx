import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Text, Touchable} from '../../components/ui';
import {spacing} from '../../theme';
import {FollowButton} from './FollowButton';
import {formatRating, OrganizerRating} from './OrganizerRating';

export function FollowingRow({organizer}) {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${organizer.displayName}, ${formatRating(organizer)}`}
        onPress={() =>
          navigation.navigate('OrganizerProfile', {organizerId: organizer.id})
        }
        style={styles.summary}>
        <Avatar name={organizer.displayName} photoUrl={organizer.photoUrl} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {organizer.displayName}
          </Text>
          <OrganizerRating organizer={organizer} />
        </View>
      </Touchable>
      {/* The key keeps a pending toggle out of a recycled row. */}
      <FollowButton
        key={organizer.id}
        organizer={{...organizer, isFollowing: true}}
        isSmall
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1, gap: 2},
});
