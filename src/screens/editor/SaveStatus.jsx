import {Icon, Row, Text} from '../../components/ui';
import {isAutoSynced} from '../../services/draftSync';
import {spacing} from '../../theme';

function getStatus(draft) {
  if (!draft.isChanged) {
    return draft.base && {icon: 'cloud-done-outline', label: 'Saved'};
  }
  return isAutoSynced(draft) && !draft.hasStoreFailed
    ? {icon: 'checkmark-circle-outline', label: 'Saved'}
    : {icon: 'ellipse', label: 'Not saved'};
}

export function SaveStatus({draft}) {
  const status = getStatus(draft);
  return (
    status && (
      <Row gap={spacing.xs}>
        <Icon
          name={status.icon}
          size={status.icon === 'ellipse' ? 8 : 16}
          color="headerTextSecondary"
        />
        <Text
          variant="caption"
          color="headerTextSecondary"
          maxFontSizeMultiplier={1.3}>
          {status.label}
        </Text>
      </Row>
    )
  );
}
