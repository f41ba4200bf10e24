import {useMemo} from 'react';
import {useEventPins} from '../../hooks/useEventPins';
import {useNow} from '../../hooks/useNow';
import {getQueryBounds} from '../../utils/mapRegion';
import {buildClusterIndex, listClusters} from '../../utils/pinClusters';

/** Load the pins around `region` and cluster them for `zoom`. */
export function useClusters(region, zoom) {
  const now = useNow();
  const bounds = getQueryBounds(region);
  const query = useEventPins(bounds);
  const pins = query.data?.items;
  const index = useMemo(() => buildClusterIndex(pins ?? [], now), [pins, now]);

  return {query, clusters: listClusters(index, bounds, zoom)};
}
