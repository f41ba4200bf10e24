import {useMemo, useState} from 'react';
import {formatCityRegion, searchCities, suggestCities} from '../utils/cities';
import {getDeviceTimeZone} from '../utils/time';
import {
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScreenScrollView,
  SearchField,
  SectionTitle,
} from './ui';

/** A full-screen search of the bundled cities. `children` top the suggestions. */
export function CitySearch({title, onSelect, onClose, children}) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const cities = useMemo(
    () =>
      isSearching ? searchCities(query) : suggestCities(getDeviceTimeZone()),
    [isSearching, query],
  );

  return (
    <Screen>
      <Header title={title} onClose={onClose}>
        <SearchField
          label="Search cities"
          value={query}
          onChangeText={setQuery}
          isInHeader
        />
      </Header>
      <ScreenScrollView>
        {!isSearching && (
          <>
            {children}
            <SectionTitle title="Suggested cities" />
          </>
        )}
        {cities.length > 0 ? (
          <ListCard>
            {cities.map(city => (
              <ListRow
                key={`${city.name},${city.lat},${city.lng}`}
                icon="location-outline"
                title={city.name}
                subtitle={formatCityRegion(city)}
                trailing={null}
                onPress={() => onSelect(city)}
              />
            ))}
          </ListCard>
        ) : (
          <EmptyState
            illustration="map"
            title="No city by that name"
            message="Check the spelling, or try the nearest larger city."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
