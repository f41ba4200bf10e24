// A region is `{lat, lng, latDelta, lngDelta}`: a center and spans in degrees.

export const TILE_SIZE_PX = 256;
const KM_PER_DEGREE = 111.2;
const MAX_LNG_DELTA = 120;

function getLongitudeScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

// A map fits the whole region, so with the default `aspectRatio` (height over
// width) the region's width decides the zoom.
function createRegion({lat, lng}, requestedLngDelta, aspectRatio = 0.5) {
  const lngDelta = Math.min(requestedLngDelta, MAX_LNG_DELTA);
  const latDelta = lngDelta * getLongitudeScale(lat) * aspectRatio;
  return {lat, lng, latDelta, lngDelta};
}

export function createRegionOfWidth(center, widthKm) {
  const kmPerLngDegree = KM_PER_DEGREE * getLongitudeScale(center.lat);
  return createRegion(center, widthKm / kmPerLngDegree);
}

export function scaleRegion(region, factor) {
  return createRegion(region, region.lngDelta * factor);
}

/**
 * Return `region` panned so that `position` is above `coveredFraction` of its
 * height, or null when it already is.
 */
export function panRegionToReveal(region, position, coveredFraction) {
  const minLat = region.lat + region.latDelta * (coveredFraction - 0.5);
  if (position.lat >= minLat) {
    return null;
  }
  const center = {lat: region.lat - (minLat - position.lat), lng: region.lng};
  return createRegion(center, region.lngDelta);
}

export function createRegionAtZoom(center, zoom, mapWidth, aspectRatio) {
  const lngDelta = (360 * mapWidth) / (TILE_SIZE_PX * 2 ** zoom);
  return createRegion(center, lngDelta, aspectRatio);
}

/** Return the Web Mercator zoom level of `region` on a map of `mapWidth`. */
export function getRegionZoom(region, mapWidth) {
  return Math.log2((360 * mapWidth) / (TILE_SIZE_PX * region.lngDelta));
}

function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}

/** Return the distance in pixels between two nearby positions, by axis. */
export function getPixelOffset(from, to, zoom) {
  const pixelsPerDegree = (TILE_SIZE_PX * 2 ** zoom) / 360;
  const latOffset = (to.lat - from.lat) / getLongitudeScale(from.lat);
  return {
    x: Math.abs(wrapLongitude(to.lng - from.lng)) * pixelsPerDegree,
    y: Math.abs(latOffset) * pixelsPerDegree,
  };
}

export function isInRegion({lat, lng}, region) {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(wrapLongitude(lng - region.lng)) <= region.lngDelta / 2
  );
}

function snapRange(center, span) {
  const step = 2 ** Math.ceil(Math.log2(span / 4));
  const halfSpan = span * 0.6;
  return [
    Math.floor((center - halfSpan) / step) * step,
    Math.ceil((center + halfSpan) / step) * step,
  ];
}

/**
 * Return bounds that contain `region`, snapped outward to a grid so that a
 * short pan reuses the same request. `west > east` crosses the antimeridian.
 */
export function getQueryBounds(region) {
  const [south, north] = snapRange(region.lat, region.latDelta);
  const [west, east] = snapRange(region.lng, region.lngDelta);
  const spansWorld = east - west >= 360;
  return {
    west: spansWorld ? -180 : wrapLongitude(west),
    south: Math.max(south, -90),
    east: spansWorld ? 180 : wrapLongitude(east),
    north: Math.min(north, 90),
  };
}
