import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
} from './pickerDate';

function openDialog(mode, value) {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

/** Android has no combined picker: the time dialog follows the date dialog. */
export function AndroidDateTimePicker({value, onConfirm, onCancel}) {
  const pickDateTime = useEffectEvent(async () => {
    const date = await openDialog('date', parsePickerValue(value));
    const dateTime = date && (await openDialog('time', date));
    if (dateTime) {
      onConfirm(formatPickerValue(dateTime));
    } else {
      onCancel();
    }
  });

  useEffect(() => {
    pickDateTime();
  }, []);

  return null;
}
