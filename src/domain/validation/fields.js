import {isValidPhoneNumber} from 'libphonenumber-js/max';
import {string} from 'yup';

// The server applies the same rules, and normalizes the text that the user typed.

const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 40;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const REQUIRED_MESSAGE = 'errors:anyField.required';

/** @type {(text: string | undefined) => number} Code points, as the server counts them. */
export const countCharacters = (text = '') => [...text].length;

/** @param {number} maxLength Counted in characters, after trimming. */
export const buildOptionalText = maxLength =>
  string()
    .trim()
    .test(
      'maxLength',
      {key: 'auth:validation.tooLong', values: {maxLength}},
      text => countCharacters(text) <= maxLength,
    );

/**
 * @param {number} maxLength
 * @param {string} [message] The translation key for blank text.
 */
export const buildRequiredText = (maxLength, message = REQUIRED_MESSAGE) =>
  buildOptionalText(maxLength).required(message);

export const buildOptionalEmail = () =>
  buildOptionalText(MAX_EMAIL_LENGTH).matches(EMAIL_PATTERN, {
    message: 'auth:fieldErrors.email.invalid',
    excludeEmptyString: true,
  });

export const buildRequiredEmail = () =>
  buildOptionalEmail().required(REQUIRED_MESSAGE);

/**
 * The `max` metadata checks digit patterns, like the server; the default checks only lengths.
 *
 * @param {string} country The ISO 3166-1 code assumed for a national number.
 */
export const buildOptionalPhone = country =>
  buildOptionalText(MAX_PHONE_LENGTH).test(
    'phone',
    'auth:fieldErrors.phone.invalid',
    text => !text || isValidPhoneNumber(text, country),
  );
