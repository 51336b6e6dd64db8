import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';

/**
 * Submits the enclosing form, below the error of its last request.
 *
 * @param {{label: string, variant?: string, hasValidationNotice?: boolean}} props
 *   `hasValidationNotice` is for a long form, whose invalid fields may be scrolled out of view.
 */
const SubmitButton = ({hasValidationNotice, ...props}) => {
  const {t} = useTranslation();
  const {status, submitCount, isValid, isSubmitting, handleSubmit} =
    useFormikContext();
  const isNoticeShown = hasValidationNotice && submitCount > 0 && !isValid;
  const message = status ?? (isNoticeShown && t('form.checkFields'));

  return (
    <>
      {Boolean(message) && <Banner tone="danger" message={message} />}
      <Button isBusy={isSubmitting} onPress={handleSubmit} {...props} />
    </>
  );
};

export default SubmitButton;
