import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {sizes} from '../../theme';
import {MAX_RADIUS_KM, MIN_RADIUS_KM} from '../../utils/filters';
import {Row, Text} from '../ui';

/** Calls `onChange` when the thumb is released, not for every step. */
export function RadiusSlider({radiusKm, onChange}) {
  const {colors} = useTheme();
  const [draggedKm, setDraggedKm] = useState(null);
  const valueText = `Within ${draggedKm ?? radiusKm} km`;

  function handleSlidingComplete(value) {
    setDraggedKm(null);
    onChange(value);
  }

  return (
    <View>
      <Row style={styles.labels}>
        <Text role="heading" variant="heading">
          Distance
        </Text>
        <Text variant="bodyStrong" isTabular>
          {valueText}
        </Text>
      </Row>
      <Slider
        accessibilityLabel="Distance"
        aria-valuetext={valueText}
        value={radiusKm}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        tapToSeek
        thumbSize={26}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={setDraggedKm}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <Row aria-hidden style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {MIN_RADIUS_KM} km
        </Text>
        <Text variant="caption" color="textSecondary">
          {MAX_RADIUS_KM} km
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {justifyContent: 'space-between'},
  slider: {height: sizes.touchTarget},
});
