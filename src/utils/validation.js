import {string} from 'yup';
import {formatNumber} from './format';
import {countCodePoints} from './text';

/** A Yup string whose limits count code points, as the server's do. */
export function buildTextSchema({min = 0, max}) {
  return string()
    .trim()
    .test(
      'minLength',
      `Use at least ${min} characters.`,
      value => !value || countCodePoints(value) >= min,
    )
    .test(
      'maxLength',
      `Use at most ${max} characters.`,
      value => !value || countCodePoints(value) <= max,
    );
}

/** A Yup string that holds a whole number from 1 to `max`. */
export function buildCountSchema({max, isOptional = false}) {
  return string()
    .trim()
    .test(
      'range',
      `Enter a whole number from 1 to ${formatNumber(max)}.`,
      text =>
        text
          ? /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= max
          : isOptional,
    );
}
