import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useRestoreBusinessMutation} from '@api/auth';
import RequestConfirmationSheet from '@screens/shared/account/RequestConfirmationSheet';
import {startSession} from '@redux/sessionSlice';

/** @param {{isOpen: boolean, onClose: () => void, credentials: import('@api/schema').Credentials}} props */
const RestoreSheet = ({credentials, ...sheetProps}) => {
  const {t} = useTranslation('auth');
  const dispatch = useDispatch();
  const [restoreBusiness] = useRestoreBusinessMutation();

  return (
    <RequestConfirmationSheet
      {...sheetProps}
      title={t('restore.title')}
      message={t('restore.message')}
      confirmLabel={t('restore.action')}
      cancelLabel={t('restore.decline')}
      onConfirm={async () =>
        dispatch(startSession(await restoreBusiness(credentials).unwrap()))
      }
    />
  );
};

export default RestoreSheet;
