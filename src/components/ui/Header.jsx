import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme';
import {HeaderPattern} from './HeaderPattern';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

/**
 * The patterned header. The top row holds the back or close button, `title`
 * and `actions`; `children` follow below it. `overlap` adds that much room at
 * the bottom and pulls the next element up over it.
 */
export function Header({
  title,
  onBack,
  onClose,
  actions,
  overlap = 0,
  style,
  children,
}) {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const hasTopRow = Boolean(title || onBack || onClose || actions);

  return (
    <View
      style={[
        styles.header,
        {
          backgroundColor: colors.header,
          paddingTop: top + spacing.sm,
          paddingBottom: spacing.lg + overlap,
          marginBottom: -overlap,
        },
        style,
      ]}>
      <HeaderPattern />
      {hasTopRow && (
        <Row style={styles.topRow}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="header"
              onPress={onBack}
            />
          )}
          {onClose && (
            <IconButton
              icon="close"
              label="Close"
              variant="header"
              onPress={onClose}
            />
          )}
          <View style={[styles.title, !onBack && !onClose && styles.inset]}>
            {title ? (
              <Text
                role="heading"
                variant="title"
                color="headerText"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            ) : null}
          </View>
          {actions && <Row gap={spacing.sm}>{actions}</Row>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  topRow: {minHeight: sizes.touchTarget},
  title: {flex: 1},
  inset: {paddingLeft: spacing.xs},
});
