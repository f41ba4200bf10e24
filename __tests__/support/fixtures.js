import {completeValue} from '../../dev/server/completeValue';
import {getSchema} from '../../dev/server/openApi';

export {createUuid} from '../../dev/server/completeValue';

const HOUR_MS = 60 * 60 * 1000;

/** Returns the instant `hours` from now in the API's format, at offset zero. */
export function getTimeFromNow(hours) {
  return new Date(Date.now() + hours * HOUR_MS)
    .toISOString()
    .replace(/:\d\d\.\d+Z$/, ':00+00:00');
}

/** Builds a valid value of the named OpenAPI schema around `overrides`. */
export function buildFixture(schemaName, overrides) {
  return completeValue(getSchema(schemaName), overrides);
}
