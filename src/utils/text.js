/** @type {(text: string) => string} `Jose` for `José`. */
export const removeDiacritics = text =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
