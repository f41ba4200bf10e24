import {CitySearch} from '../../components/CitySearch';
import {ListCard, ListRow} from '../../components/ui';

/** Picks the city shown on the profile. `onChange` receives its name, or null. */
export function HomeCitySearch({cityName, onChange, onClose}) {
  return (
    <CitySearch
      title="Your city"
      onSelect={city => onChange(city.name)}
      onClose={onClose}>
      {cityName ? (
        <ListCard>
          <ListRow
            icon="close-circle-outline"
            title={`Remove ${cityName}`}
            subtitle="Show no city on your profile"
            trailing={null}
            onPress={() => onChange(null)}
          />
        </ListCard>
      ) : null}
    </CitySearch>
  );
}
