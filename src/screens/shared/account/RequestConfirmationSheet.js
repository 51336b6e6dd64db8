import {useState} from 'react';
import {getErrorMessage} from '@api/errorMessages';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';

const OpenSheet = ({onConfirm, ...sheetProps}) => {
  const [progress, setProgress] = useState({});

  const handleConfirm = async () => {
    setProgress({isBusy: true});
    try {
      await onConfirm();
      setProgress({});
    } catch (error) {
      setProgress({error: getErrorMessage(error)});
    }
  };

  return (
    <ConfirmationSheet
      {...sheetProps}
      {...progress}
      onConfirm={handleConfirm}
    />
  );
};

/**
 * A `ConfirmationSheet` that is busy while `onConfirm` runs, and shows why it rejected.
 *
 * @param {{isOpen: boolean, onConfirm: () => Promise<unknown>}} props
 */
const RequestConfirmationSheet = props =>
  props.isOpen ? <OpenSheet {...props} /> : null;

export default RequestConfirmationSheet;
