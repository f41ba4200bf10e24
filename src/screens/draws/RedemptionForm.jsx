import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, TextField} from '../../components/ui';
import {useRedeemPrize} from '../../hooks/useDraws';
import {getErrorMessage} from '../../services/ApiError';
import {spacing} from '../../theme';

export function RedemptionForm({drawId}) {
  const [code, setCode] = useState('');
  const {mutate, reset, error, isPending} = useRedeemPrize(drawId);
  const hasCode = code.trim() !== '';

  return (
    <View style={styles.form}>
      <TextField
        label="Winner’s prize code"
        hint="Ask the winner for it before you hand over the prize."
        placeholder="XXXX-XXXX"
        value={code}
        error={error && (error.fieldErrors?.code ?? getErrorMessage(error))}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={text => {
          setCode(text);
          reset();
        }}
        onSubmitEditing={() => hasCode && mutate(code)}
      />
      <Button
        label="Confirm code"
        disabled={!hasCode}
        isPending={isPending}
        onPress={() => mutate(code)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md},
});
