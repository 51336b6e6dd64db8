import {useState} from 'react';
import {getErrorMessage} from '@api/errorMessages';
import {useToast} from '@providers/ToastProvider';

/**
 * Runs an action that has no form or sheet to show its result in.
 *
 * @template {unknown[]} Parameters
 * @param {(...parameters: Parameters) => Promise<string | void>} sendRequest Resolves to the success message, if any.
 * @returns {[(...parameters: Parameters) => Promise<void>, boolean]} The action, and whether it is running.
 */
export const useToastedRequest = sendRequest => {
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  const runRequest = async (...parameters) => {
    setIsBusy(true);
    try {
      const message = await sendRequest(...parameters);
      if (message) {
        toast.showSuccess(message);
      }
    } catch (error) {
      toast.showError(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  };

  return [runRequest, isBusy];
};
