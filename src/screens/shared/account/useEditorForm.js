import {useNavigation} from '@react-navigation/native';
import {useDiscardConfirmation} from '@components/forms/useDiscardConfirmation';
import {useRequestForm} from '@hooks/useRequestForm';
import {useToast} from '@providers/ToastProvider';

/**
 * A `useRequestForm` form that leaves its screen once saved, and asks before discarding changes.
 *
 * @param {import('formik').FormikConfig<object> & {successMessage: string}} config
 * @returns {ReturnType<typeof useRequestForm> & {discardSheet: import('react').ReactElement}}
 */
export const useEditorForm = ({onSubmit, successMessage, ...config}) => {
  const navigation = useNavigation();
  const toast = useToast();

  const form = useRequestForm({
    ...config,
    onSubmit: async values => {
      await onSubmit(values);
      toast.showSuccess(successMessage);
      allowLeaving();
      // The user can have left during the request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const {discardSheet, allowLeaving} = useDiscardConfirmation(
    form.formik.dirty,
  );

  return {...form, discardSheet};
};
