import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import {getUtcOffsetMinutes} from '@domain/businessTime';
import {useProfile} from '@hooks/useProfile';
import {useServices} from '@providers/ServicesProvider';

/** Names the business's time zone, when the phone's clock reads differently. */
const TimeZoneNote = () => {
  const {t} = useTranslation('shifts');
  const {locale} = useServices();
  const {timeZone} = useProfile().business;
  const now = new Date();

  if (locale.getUtcOffsetMinutes(now) === getUtcOffsetMinutes(now, timeZone)) {
    return null;
  }
  return (
    <Text variant="footnote" color="textSecondary" align="center">
      {t('hours.timeZone', {
        city: timeZone.split('/').at(-1).replace(/_/g, ' '),
      })}
    </Text>
  );
};

export default TimeZoneNote;
