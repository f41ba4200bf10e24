import {StyleSheet} from 'react-native';
import {VenueMap} from '../../components/map/VenueMap';
import {Icon} from '../../components/ui';
import {useDistanceText} from '../../hooks/useDistanceText';
import {sizes} from '../../theme';
import {FactRow} from './FactRow';

export function VenueRow({event}) {
  const {venueName, address, lat, lng} = event;
  const distanceText = useDistanceText(event);

  return (
    <FactRow
      tile={<Icon name="location-outline" size={22} />}
      title={venueName}
      subtitle={distanceText ? `${distanceText} away` : address}>
      {typeof lat === 'number' && (
        <VenueMap position={{lat, lng}} pinSize={20} style={styles.map} />
      )}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  map: {width: '23%', height: sizes.touchTarget},
});
