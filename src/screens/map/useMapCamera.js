import {useCallback, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  createRegionAtZoom,
  getRegionZoom,
  panRegionToReveal,
  scaleRegion,
} from '../../utils/mapRegion';

// About 7 km across on a phone.
const INITIAL_ZOOM = 12.8;
const ZOOM_OUT_FACTOR = 4;

/**
 * Track the visible region of a MapView that receives `mapProps`. `zoomTo` and
 * `reveal` keep their identity while the map pans.
 */
export function useMapCamera(center) {
  const {width, height} = useWindowDimensions();
  const mapRef = useRef(null);
  // An estimate, so that pins load before the map reports its region.
  const [region, setRegion] = useState(() =>
    createRegionAtZoom(center, INITIAL_ZOOM, width, height / width),
  );
  const regionRef = useRef(region);
  const centeredRegion = createRegionAtZoom(center, INITIAL_ZOOM, width);

  function handleRegionChange(nextRegion) {
    regionRef.current = nextRegion;
    setRegion(nextRegion);
  }

  const zoomTo = useCallback(
    (position, zoom) =>
      mapRef.current.animateToRegion(createRegionAtZoom(position, zoom, width)),
    [width],
  );

  const reveal = useCallback((position, coveredFraction) => {
    const target = panRegionToReveal(
      regionRef.current,
      position,
      coveredFraction,
    );
    if (target) {
      mapRef.current.animateToRegion(target);
    }
  }, []);

  return {
    region,
    zoom: getRegionZoom(region, width),
    mapProps: {
      ref: mapRef,
      initialRegion: centeredRegion,
      onRegionChangeComplete: handleRegionChange,
    },
    zoomTo,
    reveal,
    recenter: () => mapRef.current.animateToRegion(centeredRegion),
    zoomOut: () =>
      mapRef.current.animateToRegion(scaleRegion(region, ZOOM_OUT_FACTOR)),
  };
}
