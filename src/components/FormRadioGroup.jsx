import {useField} from 'formik';
import {View} from 'react-native';
import {Field, Icon, ListRow} from './ui';

/** A single choice bound to a Formik field. An option is `{value, title, subtitle?}`. */
export function FormRadioGroup({name, label, options}) {
  const [field, {touched, error}, {setValue}] = useField(name);

  return (
    <Field label={label} error={touched ? error : undefined}>
      <View role="radiogroup" aria-label={label}>
        {options.map(({value, title, subtitle}) => {
          const isSelected = value === field.value;
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              title={title}
              subtitle={subtitle}
              onPress={() => setValue(value)}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
