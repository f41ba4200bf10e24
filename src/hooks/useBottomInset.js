import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../theme';

/** Return the distance from the screen's bottom edge to a bar above it. */
export function useBarOffset() {
  const {bottom} = useSafeAreaInsets();
  // Android's inset can be an opaque button bar; iOS's has spare room.
  const offset =
    Platform.OS === 'android' ? bottom + spacing.sm : bottom - spacing.sm;
  return Math.max(offset, spacing.md);
}

/** Return the height that the tab bar or the home indicator covers. */
export function useBottomInset() {
  const barOffset = useBarOffset();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTabs ? barOffset + sizes.tabBar : barOffset;
}
