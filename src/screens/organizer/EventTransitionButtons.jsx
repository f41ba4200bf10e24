import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, ConfirmSheet} from '../../components/ui';
import {
  useCancelEvent,
  useDeleteEvent,
  useSubmitEvent,
  useWithdrawEvent,
} from '../../hooks/useManagedEvents';
import {formatQuantity} from '../../utils/format';

function describeCancellation({joinCount, draw}) {
  return [
    joinCount > 0 &&
      `We’ll tell the ${formatQuantity(joinCount, 'person', 'people')} who joined.`,
    draw?.status === 'open' && 'The draw ends and every entry is refunded.',
    'It leaves Discover for good. This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The status changes that the server allows for `event`. */
export function EventTransitionButtons({event}) {
  const navigation = useNavigation();
  const submitEvent = useSubmitEvent(event.id);
  const [pendingAction, setPendingAction] = useState(null);
  const confirmedActions = {
    withdraw: {
      label: 'Withdraw from review',
      title: 'Withdraw it from review?',
      message:
        'It becomes a draft, and stays off Discover until it’s approved.',
      confirmLabel: 'Withdraw',
      mutation: useWithdrawEvent(event.id),
    },
    cancel: {
      label: 'Cancel event',
      title: 'Cancel this event?',
      message: describeCancellation(event),
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep the event',
      isDestructive: true,
      mutation: useCancelEvent(event.id),
    },
    delete: {
      label: 'Delete event',
      title: 'Delete this event?',
      message:
        'Everything you entered for it is removed. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      mutation: useDeleteEvent(event.id),
      onSuccess: navigation.goBack,
    },
  };
  const confirmation = confirmedActions[pendingAction];

  function closeSheet() {
    setPendingAction(null);
  }

  function confirmAction() {
    confirmation.mutation.mutate(undefined, {
      onSuccess: () => confirmation.onSuccess?.(),
      onSettled: closeSheet,
    });
  }

  return (
    <>
      {event.allowedActions.includes('submit') && (
        <Button
          label="Submit for review"
          isPending={submitEvent.isPending}
          onPress={() => submitEvent.mutate()}
        />
      )}
      {Object.entries(confirmedActions)
        .filter(([action]) => event.allowedActions.includes(action))
        .map(([action, {label, isDestructive}]) => (
          <Button
            key={action}
            label={label}
            variant={isDestructive ? 'dangerText' : 'secondary'}
            onPress={() => setPendingAction(action)}
          />
        ))}
      <ConfirmSheet
        isVisible={pendingAction !== null}
        title={confirmation?.title}
        message={confirmation?.message}
        confirmLabel={confirmation?.confirmLabel}
        cancelLabel={confirmation?.cancelLabel}
        isDestructive={confirmation?.isDestructive}
        isPending={confirmation?.mutation.isPending}
        onConfirm={confirmAction}
        onClose={closeSheet}
      />
    </>
  );
}
