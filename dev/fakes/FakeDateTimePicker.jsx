import {useState} from 'react';
import {TextInput} from 'react-native';

import {FakeDialog} from './FakeDialog';

export function FakeDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  Input = TextInput,
}) {
  const [pendingValue, setPendingValue] = useState(value);
  const confirm = () => onConfirm(pendingValue || value);

  return (
    <FakeDialog
      title={title}
      actions={[{label: 'Done', onPress: confirm}]}
      onCancel={onCancel}>
      <Input
        aria-label="Date and time"
        value={pendingValue}
        onChangeText={setPendingValue}
      />
    </FakeDialog>
  );
}
