import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {typography} from '../../theme';

/** `variant` is a key of the theme's typography, `color` of its colors. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {maxWidth: '100%'},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
