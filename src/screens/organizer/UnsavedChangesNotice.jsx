import {useNavigation} from '@react-navigation/native';
import {Notice} from '../../components/ui';
import {useUnsyncedDrafts} from '../../hooks/useDrafts';

export function UnsavedChangesNotice({eventId}) {
  const navigation = useNavigation();
  const hasLocalDraft = useUnsyncedDrafts().some(draft => draft.id === eventId);
  return (
    hasLocalDraft && (
      <Notice
        icon="create-outline"
        message="You have changes that aren’t saved yet."
        action={{
          label: 'Continue',
          onPress: () => navigation.navigate('EventEditor', {eventId}),
        }}
      />
    )
  );
}
