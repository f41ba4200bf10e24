import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Illustration} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {getCategory} from '../../data/categories';
import {radii, shadows} from '../../theme';

const MAX_DIAMETER = 260;
const MIN_DIAMETER = 120;

// `x` and `y` are offsets from the center, as fractions of the diameter.
const CATEGORY_POSITIONS = [
  {categoryId: 'music', x: -0.4, y: -0.3},
  {categoryId: 'food', x: 0.42, y: -0.27},
  {categoryId: 'outdoors', x: -0.45, y: 0.22},
  {categoryId: 'stage', x: 0.34, y: 0.37},
];

/** An illustration among categories. It is left out where there is no room. */
export function OrbitIllustration({name}) {
  const {colors} = useTheme();
  const [availableHeight, setAvailableHeight] = useState(0);
  const diameter = Math.min(MAX_DIAMETER, availableHeight * 0.9);

  function getCircleStyle(scale) {
    return [styles.circle, {width: diameter * scale, height: diameter * scale}];
  }

  const discStyle = [shadows.card, {backgroundColor: colors.surface}];
  const ringStyle = [styles.ring, {borderColor: colors.border}];

  return (
    <View
      aria-hidden
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.container}>
      {diameter >= MIN_DIAMETER && (
        <>
          <View style={[getCircleStyle(1), ringStyle]} />
          <View style={[getCircleStyle(0.76), ringStyle]} />
          <View style={[getCircleStyle(0.52), discStyle]}>
            <Illustration name={name} size={diameter * 0.32} />
          </View>
          {CATEGORY_POSITIONS.map(({categoryId, x, y}) => (
            <View
              key={categoryId}
              style={[
                getCircleStyle(0.22),
                discStyle,
                {
                  transform: [
                    {translateX: x * diameter},
                    {translateY: y * diameter},
                  ],
                },
              ]}>
              <Image
                source={getCategory(categoryId).image}
                style={styles.image}
              />
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: {borderWidth: 2},
  image: {width: '60%', height: '60%'},
});
