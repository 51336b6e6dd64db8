import {FormikProvider, useFormik} from 'formik';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useToast} from '@providers/ToastProvider';

/**
 * A confirmation with fields. The form lives outside the sheet, so closing it keeps the typed text.
 *
 * @param {object} props Other props reach `ConfirmationSheet`.
 * @param {import('yup').ObjectSchema} props.schema
 * @param {object} props.initialValues
 * @param {(values: object) => Promise<boolean>} props.onSave Resolves to true when it saved.
 * @param {string} props.savedMessage
 */
const NoteFormSheet = ({
  schema,
  initialValues,
  onSave,
  savedMessage,
  children,
  ...sheetProps
}) => {
  const {showSuccess} = useToast();
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, {resetForm}) => {
      if (await onSave(schema.cast(values))) {
        sheetProps.onClose();
        resetForm();
        showSuccess(savedMessage);
      }
    },
  });

  return (
    <ConfirmationSheet
      isBusy={formik.isSubmitting}
      onConfirm={formik.submitForm}
      {...sheetProps}>
      <FormikProvider value={formik}>{children}</FormikProvider>
    </ConfirmationSheet>
  );
};

export default NoteFormSheet;
