import {object, string} from 'yup';
import {DAY_MS, parseWallClock} from './time';
import {buildCountSchema, buildTextSchema} from './validation';

export const TEXT_LIMITS = {
  title: 80,
  description: 2000,
  venueName: 80,
  address: 120,
  priceText: 40,
};

const MIN_TITLE_LENGTH = 3;
const MAX_DURATION_DAYS = 31;
const MAX_CAPACITY = 1000000;

function buildDurationTest(isValid) {
  return (endAt, {parent: {startAt}}) =>
    !startAt ||
    !endAt ||
    isValid(parseWallClock(endAt) - parseWallClock(startAt));
}

/** A draft may be incomplete, but what it has must be storable. */
export const draftSchema = object({
  title: buildTextSchema({max: TEXT_LIMITS.title}),
  description: buildTextSchema({max: TEXT_LIMITS.description}),
  venueName: buildTextSchema({max: TEXT_LIMITS.venueName}),
  address: buildTextSchema({max: TEXT_LIMITS.address}),
  priceText: buildTextSchema({max: TEXT_LIMITS.priceText}),
  endAt: string()
    .nullable()
    .test(
      'afterStart',
      'The end must be after the start.',
      buildDurationTest(durationMs => durationMs > 0),
    )
    .test(
      'maxDuration',
      `An event can last at most ${MAX_DURATION_DAYS} days.`,
      buildDurationTest(durationMs => durationMs <= MAX_DURATION_DAYS * DAY_MS),
    ),
  capacity: buildCountSchema({max: MAX_CAPACITY, isOptional: true}),
});

/** Whether the start has passed depends on the zone, so the server checks it. */
export const completeEventSchema = draftSchema.shape({
  title: buildTextSchema({
    min: MIN_TITLE_LENGTH,
    max: TEXT_LIMITS.title,
  }).required('Give your event a title.'),
  categoryId: string().required('Choose a category.'),
  startAt: string().required('Choose when it starts.'),
  endAt: draftSchema.fields.endAt.required('Choose when it ends.'),
  venueName: draftSchema.fields.venueName.required('Name the venue.'),
  pin: object().default(null).required('Drop a pin on the venue.'),
});
