const MAX_TEXT_LENGTH = 500;

/** Applied in order. A stamp text goes whole, because it holds an address. */
const REDACTIONS = [
  [/data:[\w/+.-]*;base64,\S*/g, '[data]'],
  [/-?\d+\.\d+, -?\d+\.\d+ ±.*?(\(UTC[^)]*\)|$)/gm, '[stamp]'],
  [/\?[\w%-]+=\S*/g, '?[query]'],
  [/\b(file|content):\/\/\S+/g, '[path]'],
  [/\/(data|private|storage|var|Users|files)\/\S+/g, '[path]'],
  [/[\w/-]+\.(jpe?g|png|heic|mp4|mov|pdf|csv)\b/gi, '[path]'],
  [/\bBearer \S+|\beyJ[\w.-]+/g, '[token]'],
  [/[\w.+-]+@[\w-]+\.[\w.-]+/g, '[email]'],
  [/-?\d+\.\d+\s*,\s*-?\d+\.\d+/g, '[coordinates]'],
  [/\b(lat|latitude|lon|lng|longitude)\W{1,3}[\d.]+/gi, '[coordinate]'],
  [/-?\b\d{1,3}\.\d{3,}/g, '[coordinate]'],
  [/[\w+/=]{64,}/g, '[data]'],
];

/**
 * Removes coordinates, media, file paths, query strings, tokens and e-mail
 * addresses from text that is about to be logged or reported.
 *
 * @param {string} text
 * @returns {string} Derived from at most the first 500 characters.
 */
export const redactText = text =>
  REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.slice(0, MAX_TEXT_LENGTH),
  );
