import {useTranslation} from 'react-i18next';
import {getLocalDateAndTime} from '@domain/businessTime';
import {useProfile} from '@hooks/useProfile';
import {formatDate, formatDay} from '@utils/formatDate';

/** Formatters that show an instant on the business's clock. */
export const useShiftFormat = () => {
  const {t} = useTranslation('shifts');
  const {timeZone} = useProfile().business;
  const readClock = instant => getLocalDateAndTime(instant, timeZone);

  return {
    /** `Tuesday 12 January` */
    formatShiftDay: instant => formatDay(readClock(instant).date),

    /** `08:30` */
    formatShiftTime: instant => readClock(instant).time,

    /** `12 Jan 2027, 08:30` */
    formatShiftDateTime: instant => {
      const {date, time} = readClock(instant);
      return `${formatDate(date)}, ${time}`;
    },

    /** `08:00 – 16:00`, `22:00 – 06:00 next day`, or `Since 08:00` without an end. */
    formatShiftRange: (startedAt, endedAt) => {
      const start = readClock(startedAt);
      if (!endedAt) {
        return t('shift.since', {time: start.time});
      }
      const end = readClock(endedAt);
      const range = `${start.time} – ${end.time}`;
      return start.date === end.date ? range : t('shift.overnight', {range});
    },
  };
};
