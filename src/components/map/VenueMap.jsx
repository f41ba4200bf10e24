import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {useTheme} from '../../context/ThemeContext';
import {radii} from '../../theme';
import {createRegionOfWidth} from '../../utils/mapRegion';
import {Icon} from '../ui';
import {VenueMarker} from './VenueMarker';

const MAP_WIDTH_KM = 1.5;

/** A still map with one pin. `style` sets its size. */
export function VenueMap({position, pinSize = 32, style}) {
  const {isAvailable, MapView} = usePlatform().map;
  const {colors} = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: colors.surfaceVariant}, style]}>
      {isAvailable ? (
        <MapView
          key={`${position.lat},${position.lng}`}
          initialRegion={createRegionOfWidth(position, MAP_WIDTH_KM)}
          isInteractive={false}
          style={StyleSheet.absoluteFill}>
          <VenueMarker position={position} size={pinSize} />
        </MapView>
      ) : (
        <Icon name="map-outline" size={24} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
});
