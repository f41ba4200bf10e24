import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {brandColors, radii, sizes, spacing} from '../../theme';
import {GoogleMark} from './GoogleMark';

export function ProviderButton({provider, isPending, disabled, onPress}) {
  const {isDark} = useTheme();
  const {background, border, content} =
    provider.id === 'apple' && isDark
      ? brandColors.appleOnDark
      : brandColors[provider.id];
  const label = `Continue with ${provider.name}`;
  const mark =
    provider.id === 'google' ? (
      <GoogleMark />
    ) : (
      <Icon name={`logo-${provider.id}`} style={{color: content}} />
    );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: background, borderColor: border},
      ]}>
      {isPending ? <ActivityIndicator aria-hidden color={content} /> : mark}
      <Text variant="button" style={[styles.label, {color: content}]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: {flexShrink: 1},
});
