import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row} from '../../components/ui';
import {useDecideReport} from '../../hooks/useModeration';
import {spacing} from '../../theme';
import {MODERATION_ACTIONS} from './moderationActions';
import {ReasonSheet} from './ReasonSheet';

const DISMISS_ACTION = 'dismiss_report';

function getVariant(action) {
  if (action === DISMISS_ACTION) {
    return 'secondary';
  }
  return action === 'suspend_user' ? 'dangerSecondary' : 'primary';
}

export function ReportDecisionButtons({report}) {
  const decideReport = useDecideReport(report.id);
  const [action, setAction] = useState(null);
  const {label, message} = MODERATION_ACTIONS[action ?? DISMISS_ACTION];

  return (
    <Row gap={spacing.sm} isWrapping>
      {report.actions.map(availableAction => (
        <Button
          key={availableAction}
          label={MODERATION_ACTIONS[availableAction].label}
          variant={getVariant(availableAction)}
          isSmall
          onPress={() => setAction(availableAction)}
          style={styles.button}
        />
      ))}
      <ReasonSheet
        isVisible={action !== null}
        title={`${label}?`}
        message={message}
        confirmLabel={label}
        draftKey={action}
        isDestructive={action !== DISMISS_ACTION}
        isReasonOptional={action === DISMISS_ACTION}
        onSubmit={({reason}) => decideReport.mutateAsync({action, reason})}
        onClose={() => setAction(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexBasis: 136},
});
