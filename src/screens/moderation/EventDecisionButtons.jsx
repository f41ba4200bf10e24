import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row} from '../../components/ui';
import {useApproveEvent, useRejectEvent} from '../../hooks/useModeration';
import {spacing} from '../../theme';
import {ReasonSheet} from './ReasonSheet';

const REJECTION_SUGGESTIONS = [
  {
    label: 'Too vague',
    reason: 'Please add more detail about what happens at this event.',
  },
  {
    label: 'Wrong pin',
    reason: 'The map pin doesn’t match the venue. Please move it.',
  },
  {
    label: 'Not an event',
    reason: 'This reads as an advertisement, not an event to attend.',
  },
];

/** The decision applies to `event.version`, the version that is on screen. */
export function EventDecisionButtons({event, isSmall, onDecided, style}) {
  const approveEvent = useApproveEvent();
  const rejectEvent = useRejectEvent(event);
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <Row gap={spacing.sm} style={style}>
      <Button
        label="Reject"
        aria-label={`Reject ${event.title}`}
        variant="dangerSecondary"
        isSmall={isSmall}
        disabled={approveEvent.isPending}
        onPress={() => setIsRejecting(true)}
        style={styles.button}
      />
      <Button
        label="Approve"
        aria-label={`Approve ${event.title}`}
        isSmall={isSmall}
        isPending={approveEvent.isPending}
        onPress={() => approveEvent.mutate(event, {onSuccess: onDecided})}
        style={styles.button}
      />
      <ReasonSheet
        isVisible={isRejecting}
        title="Reject this event?"
        message={`The organizer reads your reason, and can edit “${event.title}” and submit it again.`}
        confirmLabel="Reject event"
        isDestructive
        suggestions={REJECTION_SUGGESTIONS}
        onSubmit={values =>
          rejectEvent.mutateAsync(values, {onSuccess: onDecided})
        }
        onClose={() => setIsRejecting(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
