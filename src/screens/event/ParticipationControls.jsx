import {StyleSheet} from 'react-native';
import {Button} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {useSetJoined, useSetWaitlisted} from '../../hooks/useParticipation';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {formatJoinCount, getAvailability} from '../../utils/eventAvailability';
import {formatOrdinal, joinDetails} from '../../utils/format';
import {LeaveControl} from './LeaveControl';

const UNAVAILABLE_LABELS = {
  cancelled: 'Cancelled',
  ended: 'This event has ended',
  inReview: 'Joining is paused',
};

export function ParticipationControls({event}) {
  const requireSignIn = useRequireSignIn();
  const joinMutation = useSetJoined(event.id);
  const waitlistMutation = useSetWaitlisted(event.id);
  const availability = getAvailability(event, useNow());

  switch (availability) {
    case 'open':
      return (
        <Button
          label={joinDetails('Join', formatJoinCount(event))}
          isPending={joinMutation.isPending}
          onPress={() => requireSignIn(() => joinMutation.mutate(true))}
          style={styles.main}
        />
      );
    case 'full':
      return (
        <>
          <Button label="Full" disabled />
          <Button
            label="Join waitlist"
            isPending={waitlistMutation.isPending}
            onPress={() => requireSignIn(() => waitlistMutation.mutate(true))}
            style={styles.main}
          />
        </>
      );
    case 'joined':
      return (
        <LeaveControl
          key={availability}
          status="You’re going"
          statusColor="successText"
          detail={formatJoinCount(event)}
          confirmLabel="Leave event"
          consequence="Your spot goes to someone else. You can join again while there’s room."
          mutation={joinMutation}
        />
      );
    case 'waitlisted':
      return (
        <LeaveControl
          key={availability}
          status={`${formatOrdinal(event.waitlistPosition)} in line`}
          statusColor="accentText"
          detail="On the waitlist"
          confirmLabel="Leave waitlist"
          consequence="You lose your place in line. Joining again puts you at the end."
          mutation={waitlistMutation}
        />
      );
    default:
      return (
        <Button
          label={UNAVAILABLE_LABELS[availability]}
          disabled
          style={styles.main}
        />
      );
  }
}

const styles = StyleSheet.create({
  main: {flex: 1},
});
