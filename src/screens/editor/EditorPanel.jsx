import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {CitySearch} from '../../components/CitySearch';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {EventPreview} from './EventPreview';
import {applyPin} from './fieldDefaults';
import {PinPicker} from './PinPicker';

/** Covers the form with the panel `name`: 'pin', 'timeZone' or 'preview'. */
export function EditorPanel({name, onClose}) {
  const {values, setValues} = useFormikContext();
  useAndroidBack(name !== null, onClose);

  useEffect(() => {
    if (name) {
      Keyboard.dismiss();
    }
  }, [name]);

  function closeWithValues(newValues) {
    setValues(newValues);
    onClose();
  }

  return (
    name && (
      <View aria-modal style={StyleSheet.absoluteFill}>
        {name === 'pin' && (
          <PinPicker
            initialPin={values.pin}
            onConfirm={pin => closeWithValues(applyPin(values, pin))}
            onClose={onClose}
          />
        )}
        {name === 'timeZone' && (
          <CitySearch
            title="Use the time of a city"
            onSelect={({timeZone}) => closeWithValues({...values, timeZone})}
            onClose={onClose}
          />
        )}
        {name === 'preview' && (
          <EventPreview values={values} onClose={onClose} />
        )}
      </View>
    )
  );
}
