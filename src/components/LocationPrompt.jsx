import {useNavigation} from '@react-navigation/native';
import {useLocation} from '../context/LocationContext';
import {EmptyState, ScreenScrollView} from './ui';

/** The body of a screen that needs a position when there is none. */
export function LocationPrompt() {
  const navigation = useNavigation();
  const {status, requestDeviceLocation} = useLocation();

  function openCityPicker() {
    navigation.navigate('CityPicker');
  }

  async function handleUseLocation() {
    if ((await requestDeviceLocation()) !== 'granted') {
      openCityPicker();
    }
  }

  return (
    <ScreenScrollView>
      <EmptyState
        illustration="pushpin"
        title="Where should we look?"
        message="Share your location or pick a city to see what’s on nearby."
        action={{
          label: 'Use my location',
          isPending: status === 'locating',
          onPress: handleUseLocation,
        }}
        secondaryAction={{label: 'Choose a city', onPress: openCityPicker}}
      />
    </ScreenScrollView>
  );
}
