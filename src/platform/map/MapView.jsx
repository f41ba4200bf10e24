import {useImperativeHandle, useRef} from 'react';
import NativeMapView from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '../../context/ThemeContext';

const ANIMATION_DURATION_MS = 350;
const GOOGLE_MAP_STYLE = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

function toNativeRegion({lat, lng, latDelta, lngDelta}) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latDelta,
    longitudeDelta: lngDelta,
  };
}

function fromNativeRegion(region) {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // Google Maps reports a negative span across the antimeridian.
    lngDelta: region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0),
  };
}

/**
 * A north-up map. A position is `{lat, lng}` and a region is
 * `{lat, lng, latDelta, lngDelta}`, in degrees.
 *
 * - `ref.animateToRegion(region)` moves the camera.
 * - `onRegionChangeComplete(region)` fires when the camera stops.
 * - `onPress(position)` fires for a press outside every marker.
 * - `padding` (`{top, right, bottom, left}`) keeps the provider's attribution
 *   clear of overlays.
 */
export function MapView({
  ref,
  initialRegion,
  isInteractive = true,
  padding,
  onRegionChangeComplete,
  onPress,
  ...mapProps
}) {
  const nativeMapRef = useRef(null);
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      nativeMapRef.current.animateToRegion(
        toNativeRegion(region),
        isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      ),
  }));

  function handlePress({nativeEvent: {action, coordinate}}) {
    if (action !== 'marker-press') {
      onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
    }
  }

  return (
    <NativeMapView
      // Google Maps reads its color scheme only when it mounts.
      key={colorScheme}
      {...mapProps}
      userInterfaceStyle={colorScheme}
      ref={nativeMapRef}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={padding}
      onRegionChangeComplete={region =>
        onRegionChangeComplete?.(fromNativeRegion(region))
      }
      onPress={handlePress}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      customMapStyle={GOOGLE_MAP_STYLE}
    />
  );
}
