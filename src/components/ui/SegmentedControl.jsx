import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii, sizes, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Tabs inside a Header. `segments` is a list of `{value, label}`. */
export function SegmentedControl({segments, value, onChange}) {
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.headerControl}]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}>
            <View
              style={[
                styles.pill,
                isSelected && {backgroundColor: colors.white},
              ]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'navy' : 'headerText'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.pill},
  target: {flex: 1, height: sizes.touchTarget, padding: spacing.xs},
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
