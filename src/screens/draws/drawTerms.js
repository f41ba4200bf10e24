import {object} from 'yup';
import {buildCountSchema, buildTextSchema} from '../../utils/validation';

export const MAX_PRIZE_LENGTH = 80;
export const MAX_INSTRUCTIONS_LENGTH = 500;
const MAX_ENTRY_COST = 1000;
const MAX_ENTRIES_PER_USER = 100;

// The server checks `closesAt` against the clock, because that needs the event's zone.
export const drawTermsSchema = object({
  prize: buildTextSchema({min: 3, max: MAX_PRIZE_LENGTH}).required(
    'Say what the winner gets.',
  ),
  entryCost: buildCountSchema({max: MAX_ENTRY_COST}),
  maxEntriesPerUser: buildCountSchema({max: MAX_ENTRIES_PER_USER}),
  redemptionInstructions: buildTextSchema({
    max: MAX_INSTRUCTIONS_LENGTH,
  }).required('Tell the winner how to collect the prize.'),
});

function getDefaultCloseTime(event, now) {
  return Date.parse(event.startAt) > now ? event.startAt : event.endAt;
}

/** Form values for `draw`, or for a new draw when it is undefined. */
export function buildFormValues(event, draw, now) {
  const closesAt =
    draw?.status === 'open' ? draw.closesAt : getDefaultCloseTime(event, now);
  return {
    prize: draw?.prize ?? '',
    prizeImage: draw?.prizeImage ?? null,
    entryCost: String(draw?.entryCost ?? 10),
    maxEntriesPerUser: String(draw?.maxEntriesPerUser ?? 5),
    closesAt: closesAt.slice(0, 16),
    redemptionInstructions: draw?.redemption.instructions ?? '',
  };
}

export function convertToTerms(values) {
  return {
    ...values,
    closesAt: `${values.closesAt}:00`,
    entryCost: Number(values.entryCost),
    maxEntriesPerUser: Number(values.maxEntriesPerUser),
  };
}
