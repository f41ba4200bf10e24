import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

// LinearGradient is a legacy view, which iOS insets by its own padding. It is
// therefore a backdrop here, and a plain View takes the style and children.
export function Gradient({
  colors,
  locations,
  start,
  end,
  children,
  ...viewProps
}) {
  return (
    <View {...viewProps}>
      <LinearGradient
        colors={colors}
        locations={locations}
        start={start}
        end={end}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
