import {useNavigation} from '@react-navigation/native';
import {useDiscardConfirmation} from '@components/forms/useDiscardConfirmation';
import {useToast} from '@providers/ToastProvider';
import {useRequestForm} from './useRequestForm';

/**
 * A `useRequestForm` form that leaves its screen once saved, and asks before discarding changes.
 *
 * @param {import('formik').FormikConfig<object> & {successMessage?: string, leaveScreen?: () => void}} config
 *   `leaveScreen` defaults to going back.
 * @returns {ReturnType<typeof useRequestForm> & {discardSheet: import('react').ReactElement}}
 */
export const useEditorForm = ({
  onSubmit,
  successMessage,
  leaveScreen,
  ...config
}) => {
  const navigation = useNavigation();
  const toast = useToast();

  const form = useRequestForm({
    ...config,
    onSubmit: async values => {
      await onSubmit(values);
      if (successMessage) {
        toast.showSuccess(successMessage);
      }
      allowLeaving();
      // The user can have left during the request.
      if (navigation.isFocused()) {
        (leaveScreen ?? navigation.goBack)();
      }
    },
  });
  const {discardSheet, allowLeaving} = useDiscardConfirmation(
    form.formik.dirty,
  );

  return {...form, discardSheet};
};
