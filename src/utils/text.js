/** @type {(value: number) => string} `05` */
export const padTwoDigits = value => String(value).padStart(2, '0');

/** @type {(text: string) => string} `Jose` for `José`. */
export const removeDiacritics = text =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
