import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CitySearch} from '../../components/CitySearch';
import {VenueMarker} from '../../components/map/VenueMarker';
import {
  BottomBar,
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
  Text,
} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {usePlatform} from '../../context/PlatformContext';
import {radii} from '../../theme';
import {findNearestCity} from '../../utils/cities';
import {createRegionOfWidth} from '../../utils/mapRegion';

const MAP_WIDTH_KM = 2;

export function PinPicker({initialPin, onConfirm, onClose}) {
  const {map} = usePlatform();
  const {position, devicePosition} = useLocation();
  const [center, setCenter] = useState(initialPin ?? position);
  const [pin, setPin] = useState(center);
  const [isSearching, setIsSearching] = useState(center === null);

  function moveTo({lat, lng}) {
    setCenter({lat, lng});
    setPin({lat, lng});
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <CitySearch
        title="Which city is it in?"
        onSelect={moveTo}
        onClose={center ? () => setIsSearching(false) : onClose}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Header
          title="Venue pin"
          onClose={onClose}
          actions={
            <>
              {devicePosition && (
                <IconButton
                  icon="locate-outline"
                  label="Use my location"
                  variant="header"
                  onPress={() => moveTo(devicePosition)}
                />
              )}
              <IconButton
                icon="search-outline"
                label="Go to a city"
                variant="header"
                onPress={() => setIsSearching(true)}
              />
            </>
          }>
          {map.isAvailable && (
            <Text color="headerTextSecondary" isCentered>
              Tap the map where people should arrive.
            </Text>
          )}
        </Header>
      </View>
      {map.isAvailable ? (
        <map.MapView
          // A jump to another city starts a new map instead of a long flight.
          key={`${center.lat},${center.lng}`}
          accessibilityLabel="Venue map"
          initialRegion={createRegionOfWidth(center, MAP_WIDTH_KM)}
          isInteractive
          onPress={setPin}
          style={styles.map}>
          <VenueMarker position={pin} />
        </map.MapView>
      ) : (
        <EmptyState
          illustration="map"
          title={`Near ${findNearestCity(pin).name}`}
          message="The map isn’t available on this phone. Use your location at the venue, or choose its city."
        />
      )}
      <BottomBar>
        <Button
          label="Use this spot"
          onPress={() => onConfirm(pin)}
          style={styles.button}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {zIndex: 1},
  map: {flex: 1, marginTop: -radii.sheet},
  button: {flex: 1},
});
