import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ConfirmSheet, Text} from '../../components/ui';

/** The user's seat or place in line, with a confirmed `mutation` to leave it. */
export function LeaveControl({
  status,
  statusColor,
  detail,
  confirmLabel,
  consequence,
  mutation,
}) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    mutation.mutate(false);
  }

  return (
    <>
      <View accessible style={styles.status}>
        <Text variant="heading" color={statusColor} maxFontSizeMultiplier={1.4}>
          {status}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      </View>
      <Button
        label="Leave"
        variant="secondary"
        isPending={mutation.isPending}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`${confirmLabel}?`}
        message={consequence}
        confirmLabel={confirmLabel}
        cancelLabel="Stay"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {flex: 1},
  button: {minWidth: 96},
});
