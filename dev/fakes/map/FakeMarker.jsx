import {Pressable, View} from 'react-native';

export function FakeMarker({accessibilityLabel, onPress, children}) {
  if (!onPress) {
    return <View aria-label={accessibilityLabel}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}>
      {children}
    </Pressable>
  );
}
