import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

// One symbol with its combining marks, skin tones and joined emoji, or a flag.
// Hermes has no Intl.Segmenter.
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036F]|\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

const splitWords = name => name.split(/\s+/).filter(Boolean);

/** @type {(phone: string) => string} `+1 541 555 0142` for an E.164 number; other text is unchanged. */
export const formatPhone = phone =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

/** @type {(name: string) => string} */
export const getFirstName = name => splitWords(name)[0] ?? '';

/** @type {(name: string) => string} The first symbols of the first and last words. */
export const getInitials = name => {
  const words = splitWords(name);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(word => word.match(FIRST_GRAPHEME)[0].toUpperCase())
    .join('');
};
