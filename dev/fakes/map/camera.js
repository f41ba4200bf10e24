// A camera is the Web Mercator center `x`, `y` (0 to 1), `scale` (the width of
// the world in pixels) and the viewport's `width` and `height`.

const MAX_SCALE = 256 * 2 ** 20;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({lat, lng}) {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {x: lng / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI)};
}

export function convertPositionToPixel(camera, position) {
  const {x, y} = projectPosition(position);
  const offsetX = x - camera.x - Math.round(x - camera.x);
  return {
    left: camera.width / 2 + offsetX * camera.scale,
    top: camera.height / 2 + (y - camera.y) * camera.scale,
  };
}

export function convertPixelToPosition(camera, {left, top}) {
  const x = camera.x + (left - camera.width / 2) / camera.scale;
  const y = camera.y + (top - camera.height / 2) / camera.scale;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

function clampScale(scale, width) {
  return Math.min(Math.max(scale, width), MAX_SCALE);
}

export function fitCameraToRegion(region, {width, height}) {
  const latitudeStretch = 1 / Math.cos(region.lat * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (width * 360) / region.lngDelta,
    (height * 360) / (region.latDelta * latitudeStretch),
  );
  return {
    ...projectPosition(region),
    scale: clampScale(scale, width),
    width,
    height,
  };
}

export function getCameraRegion(camera) {
  const left = camera.width / 2;
  const north = convertPixelToPosition(camera, {left, top: 0});
  const south = convertPixelToPosition(camera, {left, top: camera.height});
  return {
    lat: (north.lat + south.lat) / 2,
    lng: north.lng,
    latDelta: north.lat - south.lat,
    lngDelta: (camera.width * 360) / camera.scale,
  };
}

export function panCamera(camera, offsetX, offsetY) {
  return {
    ...camera,
    x: camera.x - offsetX / camera.scale,
    y: Math.min(Math.max(camera.y - offsetY / camera.scale, 0), 1),
  };
}

/** Zoom by `factor` around the pixel `{left, top}`. */
export function zoomCamera(camera, factor, {left, top}) {
  const offsetX = left - camera.width / 2;
  const offsetY = top - camera.height / 2;
  const scale = clampScale(camera.scale * factor, camera.width);
  const centered = panCamera(camera, -offsetX, -offsetY);
  return panCamera({...centered, scale}, offsetX, offsetY);
}
