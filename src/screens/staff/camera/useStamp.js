import {useTranslation} from 'react-i18next';
import {formatStampText, formatStampTime} from '@domain/stampText';
import {useNow} from '@hooks/useNow';
import {useServices} from '@providers/ServicesProvider';
import {useLiveFix} from './useLiveFix';
import {useStampAddress} from './useStampAddress';

/**
 * The live stamp, and `freezeStamp` for the moment the shutter is pressed.
 *
 * @param {() => void} onLocationError Must be stable.
 */
export const useStamp = onLocationError => {
  const {t} = useTranslation('camera');
  const {locale} = useServices();
  const now = useNow(1000);
  const {fix, getUsableFix} = useLiveFix(onLocationError);
  const usableFix = getUsableFix();
  const address = useStampAddress(usableFix);

  const formatText = capturedAt =>
    formatStampText({
      fix,
      addressText: address ?? t('addressUnavailable'),
      capturedAt,
      utcOffsetMinutes: locale.getUtcOffsetMinutes(capturedAt),
    });

  /** Returns the stamp's fields of a media item, or null if the fix has just expired. */
  const freezeStamp = () => {
    const capturedAt = new Date();
    return (
      getUsableFix() && {
        capturedAt: capturedAt.toISOString(),
        lat: fix.lat,
        lon: fix.lon,
        accuracyM: fix.accuracyM,
        isMockLocation: fix.isMocked,
        address,
        stampText: formatText(capturedAt),
      }
    );
  };

  return {
    fix,
    isFixUsable: Boolean(usableFix),
    previewText: usableFix
      ? formatText(now)
      : formatStampTime(now, locale.getUtcOffsetMinutes(now)),
    freezeStamp,
  };
};
