import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, typography} from '../../theme';
import {countCodePoints} from '../../utils/text';
import {Field} from './Field';

/** `maxCodePoints` shows a counter; it never cuts off what the user typed. */
export function TextField({
  label,
  hint,
  error,
  value,
  maxCodePoints,
  onBlur,
  style,
  ...props
}) {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.primary : colors.border;
  const counter =
    maxCodePoints && value && `${countCodePoints(value)}/${maxCodePoints}`;

  return (
    <Field
      label={label}
      counter={counter}
      hint={hint}
      error={error}
      style={style}>
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.dangerText : restingBorder,
          },
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    borderWidth: 1,
    borderRadius: radii.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
});
