import cities from '../data/cities.json';
import countryNames from '../data/countries.json';
import {getDistanceKm} from './geo';
import {normalizeSearchText} from './text';

const MAX_RESULT_COUNT = 40;

let searchIndex = null;

/** "IL, United States" or "Germany". */
export function formatCityRegion(city) {
  return [city.region, countryNames[city.country]].filter(Boolean).join(', ');
}

function getSearchIndex() {
  searchIndex ??= cities.map(city => ({
    city,
    name: normalizeSearchText(city.name),
    words: ` ${normalizeSearchText(`${city.name} ${formatCityRegion(city)}`)}`,
  }));
  return searchIndex;
}

/** Match word prefixes. Names that start with `query` come first. */
export function searchCities(query) {
  const text = normalizeSearchText(query);
  const prefixes = text.split(' ');
  const matches = getSearchIndex().filter(({words}) =>
    prefixes.every(prefix => words.includes(` ${prefix}`)),
  );
  return [
    ...matches.filter(({name}) => name.startsWith(text)),
    ...matches.filter(({name}) => !name.startsWith(text)),
  ]
    .slice(0, MAX_RESULT_COUNT)
    .map(({city}) => city);
}

/** List the largest cities, with those in `timeZone` first. */
export function suggestCities(timeZone) {
  // cities.json is ordered by population.
  return [
    ...cities.filter(city => city.timeZone === timeZone),
    ...cities.filter(city => city.timeZone !== timeZone),
  ].slice(0, MAX_RESULT_COUNT);
}

export function findNearestCity(position) {
  let nearestCity = null;
  let nearestDistanceKm = Infinity;
  for (const city of cities) {
    const distanceKm = getDistanceKm(position, city);
    if (distanceKm < nearestDistanceKm) {
      nearestCity = city;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestCity;
}
