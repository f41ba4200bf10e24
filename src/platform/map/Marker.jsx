import {useEffect, useState} from 'react';
import {Marker as NativeMarker} from 'react-native-maps';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const SNAPSHOT_DELAY_MS = 500;

/**
 * Centers `children` on `position`. Android draws them into a bitmap, which
 * clips anything outside their bounds.
 */
export function Marker({position, onPress, children, ...markerProps}) {
  // Tracking redraws the bitmap continuously, so it stops once `children` has
  // been laid out, and resumes when `children` changes.
  const [snapshotChildren, setSnapshotChildren] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setSnapshotChildren, SNAPSHOT_DELAY_MS, children);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <NativeMarker
      {...markerProps}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      coordinate={{latitude: position.lat, longitude: position.lng}}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={snapshotChildren !== children}
      stopPropagation
      onPress={() => onPress?.()}>
      {children}
    </NativeMarker>
  );
}
