import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {Icon} from '../ui';

/** The pin of one venue, for use inside a MapView. */
export function VenueMarker({position, size = 40}) {
  const {Marker} = usePlatform().map;
  return (
    <Marker position={position} accessibilityLabel="Venue">
      {/* The empty lower half puts the pin's tip on the marker's center. */}
      <View collapsable={false} style={{width: size, height: size * 2}}>
        <Icon name="location" size={size} color="primary" style={styles.pin} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  pin: {includeFontPadding: false},
});
