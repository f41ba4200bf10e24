import {useNavigation} from '@react-navigation/native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCacheManagedEvent} from '../../hooks/useManagedEvents';
import {getErrorMessage, isConnectionError} from '../../services/ApiError';
import {
  DraftConflictError,
  isAutoSynced,
  pushDraft,
} from '../../services/draftSync';
import {submitEvent} from '../../services/publishingService';
import {buildFormValues, hasChanges} from '../../utils/eventForm';
import {showToast} from '../../utils/toast';

const SAVED_MESSAGES = {
  draft: 'Draft saved.',
  submitted: 'Submitted for review.',
  published: 'Changes saved.',
};

/** Save `draft`, submit it if `shouldSubmit`, and then leave the editor. */
export function useSaveEvent(draft, {onFieldErrors}) {
  const navigation = useNavigation();
  const cacheEvent = useCacheManagedEvent();

  async function acceptEvent(event) {
    cacheEvent(event);
    await draft.acceptSavedEvent(event, draft.values);
    return event;
  }

  async function saveEvent({shouldSubmit}) {
    const event = await acceptEvent(await pushDraft(draft));
    return shouldSubmit && event.status === 'draft'
      ? acceptEvent(await submitEvent(event.id))
      : event;
  }

  function handleSuccess(event, {shouldSubmit}) {
    showToast(SAVED_MESSAGES[event.status], {type: 'success'});
    if (shouldSubmit) {
      navigation.popTo('EventManage', {eventId: event.id});
    } else {
      navigation.goBack();
    }
  }

  // Different values open the conflict sheet; a new status alone does not.
  function handleConflict({serverEvent, message}) {
    cacheEvent(serverEvent);
    if (
      draft.base &&
      !hasChanges(buildFormValues(serverEvent), draft.base.values)
    ) {
      showToast(message);
    }
  }

  function handleError(error, {shouldSubmit}) {
    const canSyncLater =
      !shouldSubmit &&
      isAutoSynced(draft) &&
      draft.isChanged &&
      !draft.hasStoreFailed;
    if (error instanceof DraftConflictError) {
      handleConflict(error);
    } else if (error.fieldErrors) {
      onFieldErrors(error.fieldErrors);
    } else if (isConnectionError(error) && canSyncLater) {
      showToast('Saved on this phone. It will sync when you’re online.');
      navigation.goBack();
    } else {
      showToast(getErrorMessage(error), {type: 'error'});
    }
  }

  const {mutate, isPending, variables} = useApiMutation({
    mutationFn: saveEvent,
    offlineMessage: 'Connect to send this. What you typed stays on this phone.',
    isErrorInline: true,
  });

  return {
    // Callbacks given to mutate do not run once the editor has been closed.
    save: options =>
      mutate(options, {onSuccess: handleSuccess, onError: handleError}),
    isSaving: isPending && !variables.shouldSubmit,
    isSubmitting: isPending && variables.shouldSubmit,
  };
}
