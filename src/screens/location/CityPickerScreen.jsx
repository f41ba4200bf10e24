import {ActivityIndicator} from 'react-native';
import {CitySearch} from '../../components/CitySearch';
import {LocationNotice} from '../../components/LocationNotice';
import {Icon, ListCard, ListRow} from '../../components/ui';
import {useLocation} from '../../context/LocationContext';
import {useTheme} from '../../context/ThemeContext';
import {formatCityRegion} from '../../utils/cities';

export function CityPickerScreen({navigation}) {
  const {colors} = useTheme();
  const {city, devicePosition, status, chooseCity, requestDeviceLocation} =
    useLocation();
  const selectedMark = (
    <Icon name="checkmark-circle" size={22} color="primary" />
  );
  const isDeviceSelected = !city && devicePosition !== null;

  async function handleUseLocation() {
    const result = await requestDeviceLocation();
    if (result === 'granted' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSelect(selectedCity) {
    chooseCity(selectedCity);
    navigation.goBack();
  }

  return (
    <CitySearch
      title="Events near"
      onSelect={handleSelect}
      onClose={navigation.goBack}>
      <ListCard>
        <ListRow
          icon="navigate-outline"
          title="My location"
          subtitle="Events around where you are now"
          onPress={handleUseLocation}
          trailing={
            status === 'locating' ? (
              <ActivityIndicator
                aria-label="Locating"
                color={colors.textSecondary}
              />
            ) : (
              isDeviceSelected && selectedMark
            )
          }
        />
        {city && (
          <ListRow
            icon="location-outline"
            title={city.name}
            subtitle={formatCityRegion(city)}
            trailing={selectedMark}
            onPress={() => handleSelect(city)}
          />
        )}
      </ListCard>
      <LocationNotice />
    </CitySearch>
  );
}
