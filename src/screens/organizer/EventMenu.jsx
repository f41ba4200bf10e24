import {useNavigation} from '@react-navigation/native';
import {ActionSheet} from '../../components/ui';
import {useExportParticipants} from '../../hooks/useParticipants';

export function EventMenu({event, isVisible, onClose}) {
  const navigation = useNavigation();
  const exportParticipants = useExportParticipants(event);

  return (
    <ActionSheet
      isVisible={isVisible}
      title="More actions"
      onClose={onClose}
      actions={[
        {
          title: 'View as a participant',
          icon: 'eye-outline',
          onPress: () =>
            navigation.navigate('EventDetail', {eventId: event.id}),
        },
        {
          title: 'Export CSV with people who left',
          icon: 'download-outline',
          onPress: () => exportParticipants.mutate({includeLeft: true}),
        },
      ]}
    />
  );
}
