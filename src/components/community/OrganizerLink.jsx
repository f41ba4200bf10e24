import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Avatar, Text, Touchable} from '../../components/ui';
import {spacing} from '../../theme';
import {formatRating, OrganizerRating} from './OrganizerRating';

/** An organizer's photo, name and rating, which open their profile. */
export function OrganizerLink({organizer, disabled}) {
  const navigation = useNavigation();

  return (
    <Touchable
      disabled={disabled}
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
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1, gap: 2},
});
