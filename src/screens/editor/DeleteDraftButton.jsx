import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, ConfirmSheet} from '../../components/ui';
import {useDeleteEvent} from '../../hooks/useManagedEvents';

/** Deletes a draft that was never published, here and on the server. */
export function DeleteDraftButton({draft, event}) {
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent(draft.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeletable = draft.base
    ? draft.base.status === 'draft' && !event?.publishedAt
    : draft.isChanged;

  async function deleteDraft() {
    if (draft.base) {
      // Event manage may be below the editor, showing the deleted event.
      deleteEvent.mutate(undefined, {onSuccess: () => navigation.popToTop()});
    } else {
      await draft.discard();
      navigation.goBack();
    }
  }

  return (
    isDeletable && (
      <>
        <Button
          label="Delete draft"
          variant="dangerText"
          onPress={() => setIsConfirming(true)}
        />
        <ConfirmSheet
          isVisible={isConfirming}
          title="Delete this draft?"
          message="Everything you entered for it is removed. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          isPending={deleteEvent.isPending}
          onConfirm={deleteDraft}
          onClose={() => setIsConfirming(false)}
        />
      </>
    )
  );
}
