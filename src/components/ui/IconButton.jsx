import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows, sizes} from '../../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  secondary: {background: 'surfaceVariant', content: 'text'},
  header: {background: 'headerControl', content: 'headerText'},
  image: {background: 'imageControl', content: 'onImage'},
  floating: {background: 'surface', content: 'text', shadow: shadows.floating},
  live: {
    background: 'liveBackground',
    content: 'white',
    shadow: shadows.floating,
  },
  plain: {background: 'transparent', content: 'textSecondary'},
};

/** A round button. `children` are drawn over the icon, as a badge is. */
export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color,
  size = sizes.touchTarget,
  disabled = false,
  style,
  children,
  ...props
}) {
  const {colors} = useTheme();
  const {background, content, shadow} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        shadow,
        {width: size, height: size, backgroundColor: colors[background]},
        disabled && styles.disabled,
        style,
      ]}
      {...props}>
      <Icon name={icon} size={Math.round(size / 2)} color={color ?? content} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: {opacity: 0.45},
});
