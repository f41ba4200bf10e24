const EARTH_RADIUS_KM = 6371.0088;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Return the haversine distance between two `{lat, lng}` positions. */
export function getDistanceKm(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
