import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme';
import {Field} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A field that opens a picker. `isInvalid` marks it without an error line. */
export function SelectField({
  label,
  value,

  leading,
  hasChevron = true,
  hint,
  error,
  isInvalid = Boolean(error),
  onPress,
  style,
}) {
  const {colors} = useTheme();
  const shownValue = value || 'Choose';
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}, ${shownValue}`}
        onPress={onPress}
        style={[
          styles.control,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.dangerText : colors.border,
          },
        ]}>
        {leading}
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {shownValue}
        </Text>
        {hasChevron && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  value: {flex: 1},
});
