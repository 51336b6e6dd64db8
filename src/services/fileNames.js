import {removeDiacritics} from '@utils/text';

/**
 * @param {string} absolutePath
 * @returns {string}
 */
export const convertPathToUri = absolutePath =>
  `file://${encodeURI(absolutePath)}`;

/**
 * @param {string} uri A `file://` URI.
 * @returns {string}
 */
export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/**
 * Reduces a name to characters that need no escaping in a path, a URI or a
 * multipart header. The native libraries disagree about decoding the others.
 *
 * @param {string} fileName
 * @returns {string}
 */
export const sanitizeFileName = fileName =>
  removeDiacritics(fileName)
    .replace(/[^\w.]+/g, '-')
    .replace(/^\./, 'file.');
