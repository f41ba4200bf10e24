import {StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useBarOffset} from '../../hooks/useBottomInset';
import {spacing} from '../../theme';
import {Row} from './Row';

/** The row of main actions below a screen's scrolling body. */
export function BottomBar({style, children}) {
  const {colors} = useTheme();
  const barOffset = useBarOffset();
  return (
    <Row
      style={[
        styles.bar,
        {
          paddingBottom: barOffset + spacing.xs,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
        style,
      ]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
