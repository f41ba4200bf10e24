import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', content: 'onPrimary'},
  secondary: {background: 'surfaceVariant', content: 'text'},
  accent: {background: 'accent', content: 'onAccent'},
  navy: {background: 'navy', content: 'white'},

  danger: {background: 'liveBackground', content: 'white'},
  dangerSecondary: {background: 'surfaceVariant', content: 'dangerText'},
  text: {background: 'transparent', content: 'textSecondary'},
  dangerText: {background: 'transparent', content: 'dangerText'},
  headerText: {background: 'transparent', content: 'headerText'},
};

const DISABLED_COLORS = {
  background: 'surfaceVariant',
  content: 'textSecondary',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall = false,
  isPending = false,
  disabled = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, content} = disabled ? DISABLED_COLORS : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[
        styles.button,
        isSmall && styles.small,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...props}>
      {icon && !isPending && (
        <Icon name={icon} size={isSmall ? 17 : 20} color={content} />
      )}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={content}
        isCentered
        maxFontSizeMultiplier={isSmall ? 1.3 : 2}
        style={[styles.label, isPending && styles.hidden]}>
        {label}
      </Text>
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors[content]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    gap: 6,
    borderRadius: radii.field,
  },
  label: {flexShrink: 1},
  hidden: {opacity: 0},
});
