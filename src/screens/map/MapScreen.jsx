import {StyleSheet, View} from 'react-native';
import {DiscoveryHeader} from '../../components/events/DiscoveryHeader';
import {LocationPrompt} from '../../components/LocationPrompt';
import {Screen} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {usePlatform} from '../../context/PlatformContext';
import {EventMap} from './EventMap';
import {MapUnavailable} from './MapUnavailable';

export function MapScreen() {
  return (
    <Screen>
      <View style={styles.header}>
        <DiscoveryHeader />
      </View>
      <MapBody />
    </Screen>
  );
}

function MapBody() {
  const {map} = usePlatform();
  const {position, areaName} = useLocation();

  if (!map.isAvailable) {
    return <MapUnavailable />;
  }
  if (!position) {
    return <LocationPrompt />;
  }
  // A new area resets the camera; a short move of the device leaves it alone.
  return <EventMap key={areaName} center={position} />;
}

const styles = StyleSheet.create({
  // The map extends under the header's rounded corners.
  header: {zIndex: 1},
});
