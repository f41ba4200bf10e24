import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii} from '../../theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({progress, label, color = 'accent', style}) {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, overflow: 'hidden', borderRadius: radii.pill},
  fill: {height: '100%', borderRadius: radii.pill},
});
