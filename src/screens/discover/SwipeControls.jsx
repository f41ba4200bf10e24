import {StyleSheet} from 'react-native';
import {IconButton, Row} from '../../components/ui';
import {spacing} from '../../theme';

const SWIPE_BUTTON_SIZE = 60;

export function SwipeControls({
  canUndo,
  canSwipe,
  onUndo,
  onSkip,
  onSave,
  onShowList,
}) {
  return (
    <Row gap={spacing.lg + spacing.xs} style={styles.controls}>
      <IconButton
        icon="arrow-undo"
        label="Undo"
        variant="floating"
        color="textSecondary"
        disabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton
        icon="close"
        label="Skip"
        variant="floating"
        size={SWIPE_BUTTON_SIZE}
        disabled={!canSwipe}
        onPress={onSkip}
      />
      <IconButton
        icon="heart"
        label="Save"
        variant="live"
        size={SWIPE_BUTTON_SIZE}
        disabled={!canSwipe}
        onPress={onSave}
      />
      <IconButton
        icon="list-outline"
        label="Show as list"
        variant="floating"
        color="textSecondary"
        onPress={onShowList}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'center'},
});
