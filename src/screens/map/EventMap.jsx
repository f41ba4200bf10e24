import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FilterBar} from '../../components/events/FilterBar';
import {LocationNotice} from '../../components/LocationNotice';
import {IconButton} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {usePlatform} from '../../context/PlatformContext';
import {useTheme} from '../../context/ThemeContext';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useBottomInset} from '../../hooks/useBottomInset';
import {radii, shadows, spacing} from '../../theme';
import {isInRegion} from '../../utils/mapRegion';
import {isLiveMarkerCrowded} from '../../utils/pinClusters';
import {ClusterMarker} from './ClusterMarker';
import {MapStatus} from './MapStatus';
import {PinPreview} from './PinPreview';
import {useClusters} from './useClusters';
import {useMapCamera} from './useMapCamera';

// The share of the map's height, from the bottom, that a preview can cover.
const PREVIEW_FRACTION = 0.38;
const LIST_PREVIEW_FRACTION = 0.72;
const ATTRIBUTION_HEIGHT = 18;

export function EventMap({center}) {
  const {map, haptics} = usePlatform();
  const {colors} = useTheme();
  const {status} = useLocation();
  const bottomInset = useBottomInset();
  const camera = useMapCamera(center);
  const {query, clusters} = useClusters(camera.region, camera.zoom);
  const [selectedIds, setSelectedIds] = useState([]);

  const isSelected = pin => selectedIds.includes(pin.id);
  const selectedPins = clusters.flatMap(({pins}) => pins.filter(isSelected));
  const hasPreview = selectedPins.length > 0;
  const closePreview = () => setSelectedIds([]);
  useAndroidBack(useIsFocused() && hasPreview, closePreview);

  const {zoomTo, reveal} = camera;
  const handleClusterPress = useCallback(
    ({position, pins, expansionZoom}) => {
      haptics.trigger('selection');
      if (expansionZoom === null) {
        setSelectedIds(pins.map(pin => pin.id));
        reveal(
          position,
          pins.length === 1 ? PREVIEW_FRACTION : LIST_PREVIEW_FRACTION,
        );
      } else {
        setSelectedIds([]);
        zoomTo(position, expansionZoom);
      }
    },
    [haptics, reveal, zoomTo],
  );

  return (
    <View style={styles.container}>
      <map.MapView
        {...camera.mapProps}
        showsUserLocation={status === 'granted'}
        padding={{top: 0, right: 0, bottom: bottomInset, left: 0}}
        onPress={closePreview}
        style={styles.map}>
        {clusters.map(cluster => (
          <ClusterMarker
            key={cluster.id}
            cluster={cluster}
            isSelected={cluster.pins.every(isSelected)}
            isCompact={
              cluster.isLive &&
              isLiveMarkerCrowded(cluster, clusters, camera.zoom)
            }
            onPress={handleClusterPress}
          />
        ))}
      </map.MapView>
      <FilterBar hasRadius={false} />
      <View
        style={[
          styles.overlay,
          {paddingBottom: bottomInset + ATTRIBUTION_HEIGHT},
        ]}>
        {!hasPreview && <LocationNotice style={shadows.floating} />}
        <MapStatus
          query={query}
          isEmpty={
            !clusters.some(({position}) => isInRegion(position, camera.region))
          }
          onZoomOut={camera.zoomOut}
        />
        <IconButton
          icon="navigate"
          label="Recenter map"
          variant="floating"
          size={48}
          onPress={camera.recenter}
          style={[styles.recenter, {borderColor: colors.border}]}
        />
        {hasPreview && (
          <PinPreview pins={selectedPins} onClose={closePreview} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  map: {position: 'absolute', top: -radii.sheet, right: 0, bottom: 0, left: 0},
  overlay: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  recenter: {
    alignSelf: 'flex-end',
    borderWidth: 1,
    marginTop: 'auto',
    marginBottom: spacing.xs,
  },
});
