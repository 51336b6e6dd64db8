import {calculateAgeMinutes, isPositionStale} from '@domain/liveMap';
import {i18n} from '@translations/index';
import {formatAge} from '@utils/formatQuantity';

/**
 * @param {import('@api/schema').MapStaffMember} member
 * @param {Date} now
 * @returns {string} `Locating`, `Updated 2 min ago` or `Last seen 14 min ago`.
 */
export const formatPresence = ({position}, now) => {
  if (!position) {
    return i18n.t('map:presence.locating');
  }
  const ageMinutes = calculateAgeMinutes(position, now);
  return isPositionStale(ageMinutes)
    ? i18n.t('pin.lastSeen', {minutes: Math.floor(ageMinutes)})
    : i18n.t('map:presence.updated', {age: formatAge(ageMinutes)});
};
