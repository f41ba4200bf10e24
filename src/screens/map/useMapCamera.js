import {useCallback, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  createRegionAtZoom,
  createRegionOfWidth,
  getRegionZoom,
  panRegionToReveal,
  scaleRegion,
} from '../../utils/mapRegion';

const HOME_WIDTH_KM = 7;
const ZOOM_OUT_FACTOR = 4;
// Keeps rounding in the map's reported span from undoing a cluster's split.
const EXPANSION_ZOOM_MARGIN = 0.3;

/**
 * Track the visible region of a MapView that receives `mapProps`. `zoomTo` and
 * `reveal` keep their identity while the map pans.
 */
export function useMapCamera(center) {
  const {width, height} = useWindowDimensions();
  const mapRef = useRef(null);
  // An estimate, so that pins load before the map reports its region.
  const [region, setRegion] = useState(() =>
    createRegionOfWidth(center, HOME_WIDTH_KM, height / width),
  );
  const regionRef = useRef(region);
  const homeRegion = createRegionOfWidth(center, HOME_WIDTH_KM);

  function handleRegionChange(nextRegion) {
    regionRef.current = nextRegion;
    setRegion(nextRegion);
  }

  const zoomTo = useCallback(
    (position, zoom) =>
      mapRef.current.animateToRegion(
        createRegionAtZoom(position, zoom + EXPANSION_ZOOM_MARGIN, width),
      ),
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
      initialRegion: homeRegion,
      onRegionChangeComplete: handleRegionChange,
    },
    zoomTo,
    reveal,
    recenter: () => mapRef.current.animateToRegion(homeRegion),
    zoomOut: () =>
      mapRef.current.animateToRegion(scaleRegion(region, ZOOM_OUT_FACTOR)),
  };
}
