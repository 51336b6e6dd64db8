import {useFormikContext} from 'formik';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';

/**
 * Submits the enclosing `useRequestForm` form, below the error of its last request.
 *
 * @param {{label: string, variant?: string, icon?: string}} props
 */
const SubmitButton = props => {
  const {status, isSubmitting, handleSubmit} = useFormikContext();

  return (
    <>
      {Boolean(status) && <Banner tone="danger" message={status} />}
      <Button isBusy={isSubmitting} onPress={handleSubmit} {...props} />
    </>
  );
};

export default SubmitButton;
