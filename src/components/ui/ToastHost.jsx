import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import {useTheme} from '../../context/ThemeContext';
import {useBarOffset} from '../../hooks/useBottomInset';
import {radii, shadows, sizes, spacing} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

const TOAST_CONFIG = Object.fromEntries(
  Object.keys(ICONS).map(type => [
    type,
    ({isVisible, text1, props, hide}) =>
      isVisible && (
        <ToastMessage
          icon={ICONS[type]}
          message={text1}
          action={props.action}
          onHide={hide}
        />
      ),
  ]),
);

/** Displays what showToast sends, above the tab bar or a BottomBar. */
export function ToastHost() {
  const barsHeight = useBarOffset() + sizes.tabBar;
  const keyboardHeight = useKeyboardState(state => state.height);
  // The library's own keyboard avoidance works on iOS only.
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(barsHeight, keyboardHeight) + spacing.lg}
    />
  );
}

function ToastMessage({icon, message, action, onHide}) {
  const {colors} = useTheme();
  return (
    <Row
      role="alert"
      gap={10}
      style={[styles.toast, {backgroundColor: colors.toast}]}>
      <Icon name={icon} color="white" />
      <Text color="white" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onHide();
            action.onPress();
          }}
          style={styles.action}>
          <Text variant="bodyStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    ...shadows.floating,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
