import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import {formatWallClock, parseWallClock, PICKER_TIME_ZONE} from './wallClock';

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
export default function AndroidDateTimePicker({value, onConfirm, onCancel}) {
  const pickDateTime = useEffectEvent(async () => {
    const date = await openDialog('date', parseWallClock(value));
    const dateTime = date && (await openDialog('time', date));
    if (dateTime) {
      onConfirm(formatWallClock(dateTime));
    } else {
      onCancel();
    }
  });

  useEffect(() => {
    pickDateTime();
  }, []);

  return null;
}
