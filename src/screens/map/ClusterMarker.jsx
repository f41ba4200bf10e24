import {replaceEqualDeep} from '@tanstack/react-query';
import {memo} from 'react';
import {usePlatform} from '../../context/PlatformContext';
import {MarkerBubble} from './MarkerBubble';

function buildLabel({pins, isLive, expansionZoom}) {
  const venueSuffix = expansionZoom === null ? ' at one venue' : '';
  const name =
    pins.length === 1 ? pins[0].title : `${pins.length} events${venueSuffix}`;
  return isLive ? `${name}, Live now` : name;
}

// Each pan rebuilds the cluster objects, so they are compared by value.
function arePropsEqual(previousProps, nextProps) {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

/** The marker of a cluster from `listClusters`, or of a lone pin. */
export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  onPress,
  ...bubbleProps
}) {
  const {Marker} = usePlatform().map;
  return (
    <Marker
      position={cluster.position}
      accessibilityLabel={buildLabel(cluster)}
      zIndex={cluster.isLive ? 1 : 0}
      onPress={() => onPress(cluster)}>
      <MarkerBubble cluster={cluster} {...bubbleProps} />
    </Marker>
  );
}, arePropsEqual);
