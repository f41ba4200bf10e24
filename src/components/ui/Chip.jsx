import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A pill. With the role 'checkbox' or 'radio' it announces `isSelected`. */
export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  image,
  trailingIcon,
  ...props
}) {
  const {colors} = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.border};

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}>
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        {image && <Image source={image} style={styles.image} />}
        <Text
          variant="captionStrong"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 1,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  image: {width: 18, height: 18},
  label: {flexShrink: 1},
});
