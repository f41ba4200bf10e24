import Supercluster from 'supercluster';

import {hasEnded, isLive} from './eventTime';
import {getPixelOffset, TILE_SIZE_PX} from './mapRegion';

const CLUSTER_RADIUS_PX = 56;
// Pins that overlap at this zoom, about 50 m apart, count as one venue.
const MAX_CLUSTER_ZOOM = 17;
// Clusters exist per whole zoom level. The bias splits them slightly early,
// rather than keeping markers together that are twice the radius apart.
const ZOOM_BIAS = 0.25;
// The room that the wide "Live now" marker needs to the center of a neighbor.
const LIVE_CLEARANCE_PX = {x: 80, y: 40};

/** Index the pins that have not ended at `now`. */
export function buildClusterIndex(pins, now) {
  const features = pins
    .filter(pin => !hasEnded(pin, now))
    .map(pin => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
      properties: {...pin, isLive: isLive(pin, now)},
    }));
  return new Supercluster({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(features);
}

function listClusterPins(index, {properties}) {
  if (!properties.cluster) {
    return [properties];
  }
  return index
    .getLeaves(properties.cluster_id, Infinity)
    .map(leaf => leaf.properties)
    .sort(
      (a, b) =>
        Date.parse(a.startAt) - Date.parse(b.startAt) ||
        a.id.localeCompare(b.id),
    );
}

function getExpansionZoom(index, {properties}) {
  const zoom = properties.cluster
    ? index.getClusterExpansionZoom(properties.cluster_id)
    : Infinity;
  return zoom <= MAX_CLUSTER_ZOOM ? zoom : null;
}

/**
 * Return the clusters in `bounds`; a lone pin is a cluster of one. `pins` is in
 * start order. `expansionZoom` is where it splits, or null if it cannot.
 */
export function listClusters(index, {west, south, east, north}, zoom) {
  const clusterZoom = Math.min(Math.floor(zoom + ZOOM_BIAS), MAX_CLUSTER_ZOOM);
  return index
    .getClusters([west, south, east, north], clusterZoom)
    .map(feature => {
      const [lng, lat] = feature.geometry.coordinates;
      const pins = listClusterPins(index, feature);
      return {
        id: `${pins[0].id}:${pins.length}`,
        position: {lat, lng},
        pins,
        isLive: pins.some(pin => pin.isLive),
        expansionZoom: getExpansionZoom(index, feature),
      };
    });
}

/** Return whether a wide live marker on `cluster` would cover another one. */
export function isLiveMarkerCrowded(cluster, clusters, zoom) {
  return clusters.some(neighbor => {
    const {x, y} = getPixelOffset(cluster.position, neighbor.position, zoom);
    return (
      neighbor !== cluster && x < LIVE_CLEARANCE_PX.x && y < LIVE_CLEARANCE_PX.y
    );
  });
}
