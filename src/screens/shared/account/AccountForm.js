import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import FormScreen from '@components/forms/FormScreen';
import Banner from '@components/feedback/Banner';
import SubmitButton from '@components/forms/SubmitButton';
import {useIsConnected} from '@hooks/useIsConnected';

/**
 * A screen of a `useRequestForm` form. Its changes are not queued, so it warns while offline.
 *
 * @param {object} props
 * @param {import('formik').FormikProps<object>} props.formik
 * @param {string} props.title
 * @param {string} [props.submitLabel]
 * @param {string} [props.submitVariant]
 * @param {import('react').ReactNode} props.children
 */
const AccountForm = ({formik, title, submitLabel, submitVariant, children}) => {
  const {t} = useTranslation('settings');
  const isConnected = useIsConnected();

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={
          <SubmitButton
            label={submitLabel ?? t('common:actions.save')}
            variant={submitVariant}
          />
        }>
        {!isConnected && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('offline')}
          />
        )}
        {children}
      </FormScreen>
    </FormikProvider>
  );
};

export default AccountForm;
