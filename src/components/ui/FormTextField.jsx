import {useField} from 'formik';
import {TextField} from './TextField';

/** A TextField bound to the Formik field `name`. */
export function FormTextField({name, ...props}) {
  const [{value}, {touched, error}, {setValue, setTouched}] = useField(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
      {...props}
    />
  );
}
