import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

/**
 * @param {string} message
 * @param {{type?: 'info' | 'success' | 'error',
 *   action?: {label: string, onPress: () => void}}} [options]
 */
export function showToast(message, {type = 'info', action} = {}) {
  Toast.show({type, text1: message, props: {action}});
  AccessibilityInfo.announceForAccessibility(message);
}
