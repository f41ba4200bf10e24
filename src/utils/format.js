const COMPACT_UNITS = [
  {size: 1e6, suffix: 'M'},
  {size: 1e3, suffix: 'k'},
];

/** "912", "1.4k", "2.1M". Hermes on iOS has no compact number notation. */
export function formatCount(count) {
  const unit = COMPACT_UNITS.find(({size}) => count >= size);
  if (!unit) {
    return String(count);
  }
  return `${Math.floor((count * 10) / unit.size) / 10}${unit.suffix}`;
}

/** "1,200". */
export function formatNumber(number) {
  return number.toLocaleString('en-US');
}

/** "1 event", "3 events", "1,200 entries". */
export function formatQuantity(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "1st", "2nd", "11th". */
export function formatOrdinal(number) {
  const isTeen = number % 100 >= 11 && number % 100 <= 13;
  const suffix = isTeen ? 'th' : {1: 'st', 2: 'nd', 3: 'rd'}[number % 10];
  return `${number}${suffix ?? 'th'}`;
}

/** "0.9 km", "24 km". */
export function formatDistance(distanceKm) {
  const distance =
    distanceKm < 10
      ? distanceKm.toFixed(1)
      : formatNumber(Math.round(distanceKm));
  return `${distance} km`;
}

/** Join the non-empty parts of a detail line with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
