import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {IconButton, Row, Text} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii, shadows, spacing} from '../../theme';
import {PinPreviewRow} from './PinPreviewRow';

const ENTERING_ANIMATION = FadeInDown.duration(180);
const MAX_LIST_HEIGHT_RATIO = 0.45;

/** The card of one selected event, or the list of the events at one venue. */
export function PinPreview({pins, onClose}) {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      role="region"
      aria-label="Event preview"
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        {
          maxHeight: height * MAX_LIST_HEIGHT_RATIO,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}>
      {pins.length === 1 ? (
        <PinPreviewRow pin={pins[0]} />
      ) : (
        <>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {pins.length} events here
            </Text>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              onPress={onClose}
            />
          </Row>
          <FlatList
            key={pins[0].id}
            data={pins}
            renderItem={({item}) => <PinPreviewRow pin={item} />}
            // Each mounted row requests its event.
            initialNumToRender={4}
            windowSize={3}
            style={styles.list}
            contentContainerStyle={styles.rows}
          />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: {flex: 1},
  list: {borderRadius: radii.card},
  rows: {gap: spacing.sm, padding: spacing.sm, paddingTop: 0},
});
