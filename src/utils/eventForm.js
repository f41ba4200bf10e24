export const MAX_IMAGE_COUNT = 5;

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const TIME_FIELDS = ['startAt', 'endAt', 'timeZone'];

const REVIEWED_FIELDS = [
  'title',
  ...TIME_FIELDS,
  'venueName',
  'address',
  'pin',
];

/** The editor's values for `event`, or empty values for `{timeZone}` alone. */
export function buildFormValues(event) {
  return {
    title: event.title ?? '',
    description: event.description ?? '',
    categoryId: event.categoryId ?? null,
    startAt: event.startAt?.slice(0, WALL_CLOCK_LENGTH) ?? null,
    endAt: event.endAt?.slice(0, WALL_CLOCK_LENGTH) ?? null,
    timeZone: event.timeZone,
    venueName: event.venueName ?? '',
    address: event.address ?? '',
    pin:
      typeof event.lat === 'number' ? {lat: event.lat, lng: event.lng} : null,
    capacity: event.capacity?.toString() ?? '',
    priceText: event.priceText ?? '',
    images: (event.images ?? []).map((url, index) => ({
      url,
      thumbnailUrl: event.imageThumbnailUrls[index],
    })),
  };
}

/** The server state that a local draft of `event` starts from. */
export function buildDraftBase(event) {
  return {
    version: event.version,
    status: event.status,
    values: buildFormValues(event),
  };
}

function serializeField(name, value) {
  switch (name) {
    case 'pin':
      return {lat: value?.lat ?? null, lng: value?.lng ?? null};
    case 'images':
      return {images: value.map(image => image.url)};
    case 'capacity':
      // Other text stays text, so that it counts as a change and is kept.
      return {
        capacity: /^\s*\d+\s*$/.test(value)
          ? Number(value)
          : value.trim() || null,
      };
    case 'startAt':
    case 'endAt':
      return {[name]: value && `${value}:00`};
    default:
      return {[name]: value?.trim() || null};
  }
}

export function buildRequestBody(values, fieldNames = Object.keys(values)) {
  return Object.assign(
    {},
    ...fieldNames.map(name => serializeField(name, values[name])),
  );
}

export function getChangedFields(values, baseValues) {
  return Object.keys(values).filter(
    name =>
      JSON.stringify(serializeField(name, values[name])) !==
      JSON.stringify(serializeField(name, baseValues[name])),
  );
}

export function hasChanges(values, baseValues) {
  return getChangedFields(values, baseValues).length > 0;
}

/**
 * The PATCH fields that turn `baseValues` into `values`. Unchanged times are
 * omitted because the form drops their seconds, which would count as a change.
 */
export function buildChanges(values, baseValues) {
  const changedFields = getChangedFields(values, baseValues);
  return buildRequestBody(
    values,
    changedFields.includes('timeZone')
      ? [...changedFields, ...TIME_FIELDS]
      : changedFields,
  );
}

/** Whether saving `values` takes a published event back to moderation. */
export function requiresReview(values, base) {
  return (
    base?.status === 'published' &&
    getChangedFields(values, base.values).some(name =>
      REVIEWED_FIELDS.includes(name),
    )
  );
}
