import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {radii, shadows, spacing} from '../../theme';

const MAX_POSTER_HEIGHT = 250;
const MIN_POSTER_HEIGHT = 56;

// Listed back to front. `offset` is a fraction of the front poster's height.
const POSTERS = [
  {
    source: require('../../assets/images/poster-nightlife.jpg'),
    offset: -0.44,
    angle: -10,
    scale: 0.82,
  },
  {
    source: require('../../assets/images/poster-food.jpg'),
    offset: 0.44,
    angle: 10,
    scale: 0.82,
  },
  {
    source: require('../../assets/images/poster-music.jpg'),
    offset: 0,
    angle: 0,
    scale: 1,
  },
];

/** Three posters, sized to the room that the sign-in sheet leaves. */
export function PosterFan() {
  const [availableHeight, setAvailableHeight] = useState(0);
  const height = Math.min(MAX_POSTER_HEIGHT, availableHeight * 0.8);

  return (
    <View
      aria-hidden
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.fan}>
      {height >= MIN_POSTER_HEIGHT &&
        POSTERS.map(({source, offset, angle, scale}) => (
          <View
            key={angle}
            style={[
              styles.poster,
              {
                width: height * 0.75,
                height,
                transform: [
                  {translateX: offset * height},
                  {translateY: Math.abs(offset) * height * 0.2},
                  {rotate: `${angle}deg`},
                  {scale},
                ],
              },
            ]}>
            <Image source={source} style={styles.image} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {
    flexGrow: 1,
    minHeight: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  poster: {position: 'absolute', borderRadius: radii.card, ...shadows.floating},
  image: {width: '100%', height: '100%', borderRadius: radii.card},
});
