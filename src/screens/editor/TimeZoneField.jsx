import {useField} from 'formik';
import {SelectField} from '../../components/ui';
import {formatZoneName} from '../../utils/eventTime';

export function TimeZoneField({onPress}) {
  const [{value}, {error}] = useField('timeZone');
  return (
    <SelectField
      label="Time zone"
      value={formatZoneName(value)}
      hint="The start and end are local time at the venue."
      error={error}
      onPress={onPress}
    />
  );
}
