import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {BottomBar, Button} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {FavoriteButton} from './FavoriteButton';
import {ParticipationControls} from './ParticipationControls';

export function EventActionBar({event}) {
  const navigation = useNavigation();
  const {user} = useAuth();
  const eventId = event.id;
  const organizerId = event.organizer.id;

  if (user?.id === organizerId) {
    return (
      <BottomBar>
        <Button
          label="Manage event"
          icon="settings-outline"
          onPress={() => navigation.navigate('EventManage', {eventId})}
          style={styles.main}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <FavoriteButton event={event} />
      {event.canReview ? (
        <Button
          label="Write a review"
          icon="star-outline"
          onPress={() =>
            navigation.navigate('WriteReview', {organizerId, eventId})
          }
          style={styles.main}
        />
      ) : (
        <ParticipationControls event={event} />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  main: {flex: 1},
});
