import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardEvents,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {useBarOffset} from '../../hooks/useBottomInset';
import {radii, spacing} from '../../theme';
import {Row} from './Row';
import {Text} from './Text';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = {duration: SHEET_ANIMATION_MS};

/** The animated part of Sheet. */
export function SheetPanel({isVisible, onClose, content}) {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const barOffset = useBarOffset();
  const sheetRef = useRef(null);
  const scrollViewRef = useRef(null);

  // Callers clear their data as they close; keep it on screen while sliding out.
  const [shownContent, setShownContent] = useState(content);
  if (isVisible && content !== shownContent) {
    setShownContent(content);
  }
  const {title, headerAction, children} = shownContent;

  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isVisible]);

  // A sheet's text field is near its end, which the keyboard pushes out of view.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    props => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessibilityLabel="Dismiss"
        accessibilityHint="Closes the sheet"
        style={[props.style, {backgroundColor: colors.backdrop}]}
      />
    ),
    [colors],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}>
      <View style={styles.container}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          // Dragging the content would compete with sliders and text fields.
          enableContentPanningGesture={false}
          topInset={top + spacing.sm}
          animationConfigs={ANIMATION_CONFIG}
          onClose={isVisible ? onClose : undefined}
          backdropComponent={renderBackdrop}
          backgroundStyle={[
            styles.background,
            {backgroundColor: colors.surface},
          ]}
          handleIndicatorStyle={[
            styles.handle,
            {backgroundColor: colors.border},
          ]}>
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled">
            <View
              style={[styles.content, {paddingBottom: barOffset + spacing.sm}]}>
              {title ? (
                <Row>
                  <Text role="heading" variant="title" style={styles.title}>
                    {title}
                  </Text>
                  {headerAction}
                </Row>
              ) : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  closing: {pointerEvents: 'none'},
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {width: 40, height: 5},
  content: {gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xs},
  title: {flex: 1},
});
