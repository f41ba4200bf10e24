import {useField} from 'formik';
import {useState} from 'react';
import {SelectField} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {formatZoneName} from '../../utils/eventTime';
import {formatWallClock} from '../../utils/time';

const TIME_PATTERN = 'EEE, MMM d, h:mm a';

export function CloseTimeField({event}) {
  const {DateTimePicker} = usePlatform();
  const [{value}, {error}, {setValue}] = useField('closesAt');
  const [isPicking, setIsPicking] = useState(false);
  const eventEnd = formatWallClock(event.endAt, TIME_PATTERN);

  return (
    <>
      <SelectField
        label="Closing time"
        value={formatWallClock(value, TIME_PATTERN)}
        hint={`The winner is picked then. The event ends ${eventEnd}, ${formatZoneName(event.timeZone)}.`}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          title="Closing time"
          value={value}
          onConfirm={closesAt => {
            setIsPicking(false);
            setValue(closesAt);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
