import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';

/**
 * The submit button of a long form, whose invalid fields may be scrolled out of view.
 *
 * @param {{label: string, onSubmit: () => void}} props
 */
const EditorFooter = ({label, onSubmit}) => {
  const {t} = useTranslation('jobs');
  const {status, submitCount, isValid, isSubmitting} = useFormikContext();
  const message =
    status ?? (submitCount > 0 && !isValid && t('write.checkFields'));

  return (
    <>
      {Boolean(message) && <Banner tone="danger" message={message} />}
      <Button label={label} isBusy={isSubmitting} onPress={onSubmit} />
    </>
  );
};

export default EditorFooter;
