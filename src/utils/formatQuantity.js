import {padTwoDigits} from '@domain/stampText';
import {i18n} from '@translations/index';

/** @type {(value: number) => string} At most one decimal: `7.5`, or `7,5` in Spanish. */
export const formatDecimal = value =>
  String(Math.round(value * 10) / 10).replace(
    '.',
    i18n.language === 'es' ? ',' : '.',
  );

/** @type {(minutes: number) => string} `45 min` or `8 h 05 min`. A negative value is 0. */
export const formatDuration = minutes => {
  const wholeMinutes = Math.max(0, Math.floor(minutes));
  return wholeMinutes < 60
    ? `${wholeMinutes} min`
    : `${Math.floor(wholeMinutes / 60)} h ${padTwoDigits(wholeMinutes % 60)} min`;
};

/** @type {(minutes: number) => string} `just now` or `14 min ago`. */
export const formatAge = minutes =>
  minutes < 1
    ? i18n.t('time.justNow')
    : i18n.t('time.ago', {duration: formatDuration(minutes)});

/** @type {(seconds: number) => string} `0:24` */
export const formatClipDuration = seconds => {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
};

/** @type {(distanceM: number) => string} `12 m` or `2.4 km`. */
export const formatDistance = distanceM =>
  Math.round(distanceM) < 1000
    ? `${Math.round(distanceM)} m`
    : `${formatDecimal(distanceM / 1000)} km`;
