import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import {countMinutes} from '@domain/businessTime';
import {useNow} from '@hooks/useNow';
import {formatDuration} from '@utils/formatQuantity';

/**
 * The running time of an open shift, which no total includes.
 *
 * @param {{startedAt: string, align?: 'center'}} props
 */
const OpenShiftNote = ({startedAt, align}) => {
  const {t} = useTranslation('shifts');
  const now = useNow(15_000);

  return (
    <Text color="successText" align={align}>
      {t('hours.openShift', {
        duration: formatDuration(countMinutes(startedAt, now)),
      })}
    </Text>
  );
};

export default OpenShiftNote;
