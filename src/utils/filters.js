import {CATEGORIES} from '../data/categories';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 100;

export const DEFAULT_FILTERS = {radiusKm: 25, date: 'any', categoryIds: []};

/** `phrase` completes a sentence such as "Nothing within 25 km …". */
export const DATE_OPTIONS = [
  {value: 'today', label: 'Today', phrase: 'today'},
  {value: 'weekend', label: 'Weekend', phrase: 'this weekend'},
  {value: 'week', label: 'This week', phrase: 'this week'},
  {value: 'any', label: 'Any date', phrase: ''},
];

export function getDateOption(value) {
  return DATE_OPTIONS.find(option => option.value === value);
}

/** The result is sorted, so that equal selections share one cache entry. */
export function toggleCategory(categoryIds, categoryId) {
  return categoryIds.includes(categoryId)
    ? categoryIds.filter(id => id !== categoryId)
    : [...categoryIds, categoryId].sort();
}

export function hasSameCategories(firstIds, secondIds) {
  return (
    firstIds.length === secondIds.length &&
    firstIds.every(id => secondIds.includes(id))
  );
}

export function hasNarrowingFilters({date, categoryIds}) {
  return date !== DEFAULT_FILTERS.date || categoryIds.length > 0;
}

export function listCategoriesStartingWith(firstIds) {
  return [
    ...CATEGORIES.filter(({id}) => firstIds.includes(id)),
    ...CATEGORIES.filter(({id}) => !firstIds.includes(id)),
  ];
}
