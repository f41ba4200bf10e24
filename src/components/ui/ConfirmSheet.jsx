import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Asks before an action. `message` names the consequence. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isPending = false,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isPending={isPending}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.sm},
});
