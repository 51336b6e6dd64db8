import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Banner from '@components/feedback/Banner';
import ListRow from '@components/lists/ListRow';
import {useUnsentCount} from '@hooks/useQueue';
import {signOut} from '@redux/sessionSlice';
import {selectOpenShift} from '@redux/trackingSlice';
import RequestConfirmationSheet from '@screens/shared/account/RequestConfirmationSheet';

const SignOutRow = () => {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const unsentCount = useUnsentCount();
  const openShift = useSelector(selectOpenShift);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        label={t('signOut.action')}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <RequestConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isDestructive={unsentCount > 0}
        onConfirm={() => dispatch(signOut())}>
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            message={t('signOut.unsent', {count: unsentCount})}
          />
        )}
        {openShift && <Banner tone="warning" message={t('signOut.onShift')} />}
      </RequestConfirmationSheet>
    </>
  );
};

export default SignOutRow;
