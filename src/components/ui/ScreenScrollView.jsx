import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';

// Leaves the focused field's error line visible above the keyboard.
const KEYBOARD_CLEARANCE = 56;

/** A screen's scrolling body, clear of the tab bar and the keyboard. */
export function ScreenScrollView({onRefresh, contentStyle, ...props}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomInset + spacing.lg},
        contentStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
