import {StyleSheet, View} from 'react-native';
import {Header, Screen, ScreenScrollView} from '../../components/ui';
import {useAuth} from '../../context/AuthContext';
import {usePosters} from '../../hooks/useManagedEvents';
import {useOrganizerProfile} from '../../hooks/useOrganizer';
import {radii} from '../../theme';
import {buildRequestBody} from '../../utils/eventForm';
import {formatLocalDate} from '../../utils/time';
import {EventDetailContent} from '../event/EventDetailContent';

// With the device's offset, a time reads as it does for someone at the venue.
function appendDeviceOffset(wallClock) {
  return wallClock && wallClock + formatLocalDate(wallClock, 'xxx');
}

export function EventPreview({values, onClose}) {
  const {user} = useAuth();
  const {data: profile} = useOrganizerProfile(user.id);
  const {data: posters} = usePosters();
  const fields = buildRequestBody(values);
  const defaultPoster = posters?.find(
    poster => poster.categoryId === values.categoryId,
  );
  const event = {
    ...fields,
    startAt: appendDeviceOffset(fields.startAt),
    endAt: appendDeviceOffset(fields.endAt),
    coverUrl: fields.images[0] ?? defaultPoster?.cardUrl,
    organizer: profile ?? {...user, rating: null, reviewCount: 0},
    draw: null,
  };

  return (
    <Screen>
      <View style={styles.header}>
        <Header title="Preview" onClose={onClose} />
      </View>
      <ScreenScrollView contentStyle={styles.content}>
        <EventDetailContent event={event} isPreview />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {zIndex: 1, marginBottom: -radii.sheet},
  content: {paddingHorizontal: 0, paddingTop: 0},
});
