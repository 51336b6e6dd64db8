import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/display/StatusBadge';

const APPEARANCES = {
  on_shift: {tone: 'success', icon: 'circle-medium'},
  auto_closed: {tone: 'flag', icon: 'flag-outline'},
  added: {tone: 'info', icon: 'plus'},
  corrected: {tone: 'info', icon: 'pencil-outline'},
  received_late: {tone: 'neutral', icon: 'cloud-clock-outline'},
};

/** @param {{state: keyof typeof APPEARANCES}} props An open shift, or a shift's flag. */
const ShiftBadge = ({state}) => {
  const {t} = useTranslation('shifts');

  return <StatusBadge label={t(`badge.${state}`)} {...APPEARANCES[state]} />;
};

export default ShiftBadge;
