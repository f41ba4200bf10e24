import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Avatar, Row, Text, Touchable} from '../../components/ui';
import {spacing} from '../../theme';
import {FollowButton} from '../community/FollowButton';
import {OrganizerRating} from '../community/OrganizerRating';

export function OrganizerRow({organizer, isPreview}) {
  const navigation = useNavigation();
  // A card's organizer, shown while the detail loads, has no follow state.
  const canFollow = !isPreview && organizer.isFollowing !== undefined;

  return (
    <Row>
      <Touchable
        accessibilityHint="Opens the organizer’s profile"
        disabled={isPreview}
        onPress={() =>
          navigation.navigate('OrganizerProfile', {organizerId: organizer.id})
        }
        style={styles.organizer}>
        <Avatar name={organizer.displayName} photoUrl={organizer.photoUrl} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {organizer.displayName}
          </Text>
          <OrganizerRating organizer={organizer} />
        </View>
      </Touchable>
      {canFollow && <FollowButton organizer={organizer} isSmall />}
    </Row>
  );
}

const styles = StyleSheet.create({
  organizer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
