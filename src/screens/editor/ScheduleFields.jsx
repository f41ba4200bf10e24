import {useFormikContext} from 'formik';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Field, Row, SelectField} from '../../components/ui';
import {usePlatform} from '../../context/PlatformContext';
import {applyStart, getPickerTime} from './fieldDefaults';
import {FIELD_LABELS, formatFieldValue} from './fieldDisplay';

const FIELD_NAMES = ['startAt', 'endAt'];

export function ScheduleFields() {
  const {DateTimePicker} = usePlatform();
  const {values, errors, touched, setValues} = useFormikContext();
  const [pickedField, setPickedField] = useState(null);

  // A picked value is final, so its error shows without waiting for a save.
  function getError(name) {
    return touched[name] || values[name] ? errors[name] : undefined;
  }

  function openPicker(name) {
    Keyboard.dismiss();
    setPickedField(name);
  }

  function confirmTime(time) {
    setValues(
      pickedField === 'startAt'
        ? applyStart(values, time)
        : {...values, endAt: time},
    );
    setPickedField(null);
  }

  return (
    <Field error={getError('startAt') ?? getError('endAt')}>
      <Row style={styles.row}>
        {FIELD_NAMES.map(name => (
          <SelectField
            key={name}
            label={FIELD_LABELS[name]}
            value={formatFieldValue(name, values[name])}
            hasChevron={false}
            isInvalid={Boolean(getError(name))}
            onPress={() => openPicker(name)}
            style={styles.field}
          />
        ))}
      </Row>
      {pickedField && (
        <DateTimePicker
          title={FIELD_LABELS[pickedField]}
          value={getPickerTime(values, pickedField)}
          onConfirm={confirmTime}
          onCancel={() => setPickedField(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  field: {flex: 1},
});
