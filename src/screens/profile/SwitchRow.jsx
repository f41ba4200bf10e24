import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ListRow} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {radii} from '../../theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A ListRow that is one switch. The track is only drawn, so no control is nested. */
export function SwitchRow({isOn, onChange, ...rowProps}) {
  const {colors} = useTheme();
  const trackColor = isOn ? colors.primary : colors.surfaceVariant;
  const thumbColor = isOn ? colors.onPrimary : colors.textSecondary;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, {backgroundColor: trackColor}]}>
          <Animated.View
            style={[styles.thumb, {backgroundColor: thumbColor}, thumbPosition]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill},
});
