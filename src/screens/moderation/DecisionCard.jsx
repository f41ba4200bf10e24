import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, Button, Card, Row, Text} from '../../components/ui';
import {useReverseDecision} from '../../hooks/useModeration';
import {spacing} from '../../theme';
import {formatLocalDate} from '../../utils/time';
import {MODERATION_ACTIONS} from './moderationActions';
import {ReasonSheet} from './ReasonSheet';
import {TargetPreview} from './TargetPreview';

export function DecisionCard({decision}) {
  const reverseDecision = useReverseDecision(decision.id);
  const [isReversing, setIsReversing] = useState(false);
  const {pastLabel, tone, reversingAction} =
    MODERATION_ACTIONS[decision.action];
  const reversal = MODERATION_ACTIONS[reversingAction];

  return (
    <Card role="article" style={styles.card}>
      <Row gap={spacing.sm} isWrapping style={styles.heading}>
        <Badge label={pastLabel} tone={tone} />
        <Text variant="caption" color="textSecondary">
          {formatLocalDate(decision.createdAt, 'MMM d, h:mm a')}
        </Text>
      </Row>
      <TargetPreview
        targetType={decision.targetType}
        author={decision.author}
        content={decision.content}
        maxLineCount={decision.isReversible ? undefined : 2}
      />
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong">{`By ${decision.moderatorName}`}</Text>
        {decision.reason ? `: ${decision.reason}` : ''}
      </Text>
      {decision.isReversible && (
        <>
          <Button
            label={reversal.label}
            icon="arrow-undo-outline"
            variant="secondary"
            isSmall
            onPress={() => setIsReversing(true)}
          />
          <ReasonSheet
            isVisible={isReversing}
            title={`${reversal.label}?`}
            message={reversal.message}
            confirmLabel={reversal.label}
            onSubmit={reverseDecision.mutateAsync}
            onClose={() => setIsReversing(false)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  heading: {justifyContent: 'space-between'},
});
