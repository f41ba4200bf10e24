import {string} from 'yup';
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
