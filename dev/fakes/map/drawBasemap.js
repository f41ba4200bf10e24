import {convertPositionToPixel, projectPosition} from './camera';
import basemap from './chicagoBasemap.json';

const PALETTES = {
  light: {
    land: '#E9ECF2',
    park: '#CFE6CE',
    water: '#BAD6F2',
    road_minor: '#FAFBFD',
    road_major: '#FFFFFF',
  },
  dark: {
    land: '#0D1325',
    park: '#122B28',
    water: '#102A4C',
    road_minor: '#182140',
    road_major: '#28345A',
  },
};
const LINE_WIDTHS = {road_minor: 1, road_major: 2.2};
const [, SOUTH, EAST, NORTH] = basemap.bbox;
// The extract ends in Lake Michigan; this polygon continues the lake eastward.
const LAKE_EXTENSION = [
  [EAST - 0.001, NORTH],
  [-87.72, 42.2],
  [-86.6, 42.2],
  [-87.2, 41.63],
  [-87.5, 41.7],
  [EAST - 0.001, SOUTH],
];

// Paths are in pixels at PATH_SCALE from ORIGIN, as canvas coordinates are
// single precision.
const ORIGIN = {lat: NORTH, lng: EAST};
const PATH_SCALE = 256 * 2 ** 13;

function buildPath(lines) {
  const origin = projectPosition(ORIGIN);
  const path = new Path2D();
  for (const line of lines) {
    line.forEach(([lng, lat], index) => {
      const {x, y} = projectPosition({lat, lng});
      const point = [(x - origin.x) * PATH_SCALE, (y - origin.y) * PATH_SCALE];
      path[index === 0 ? 'moveTo' : 'lineTo'](...point);
    });
  }
  return path;
}

const LAYERS = [
  {kind: 'water', path: buildPath([LAKE_EXTENSION])},
  ...basemap.features.map(({properties, geometry}) => ({
    kind: properties.kind,
    path: buildPath(
      geometry.coordinates.flat(geometry.type === 'MultiPolygon' ? 1 : 0),
    ),
  })),
];

export function drawBasemap(canvas, camera, colorScheme) {
  const palette = PALETTES[colorScheme];
  const pixelRatio = window.devicePixelRatio;
  const zoomFactor = camera.scale / PATH_SCALE;
  const {left, top} = convertPositionToPixel(camera, ORIGIN);
  canvas.width = camera.width * pixelRatio;
  canvas.height = camera.height * pixelRatio;

  const context = canvas.getContext('2d');
  context.fillStyle = palette.land;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(pixelRatio, pixelRatio);
  context.translate(left, top);
  context.scale(zoomFactor, zoomFactor);
  for (const {kind, path} of LAYERS) {
    if (kind in LINE_WIDTHS) {
      context.strokeStyle = palette[kind];
      context.lineWidth = LINE_WIDTHS[kind] / Math.sqrt(zoomFactor);
      context.stroke(path);
    } else {
      context.fillStyle = palette[kind];
      context.fill(path, 'evenodd');
    }
  }
}
