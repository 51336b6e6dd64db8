import {FormikProvider, useFormik} from 'formik';
import {useEffect, useRef} from 'react';
import {ConfirmationContent} from '@components/sheets/ConfirmationSheet';
import Sheet from '@components/sheets/Sheet';
import {useToast} from '@providers/ToastProvider';

const NoteForm = ({
  draftRef,
  schema,
  initialValues,
  onSave,
  savedMessage,
  ...contentProps
}) => {
  const {showSuccess} = useToast();
  const formik = useFormik({
    initialValues: draftRef.current ?? initialValues,
    validationSchema: schema,
    onSubmit: async values => {
      if (await onSave(schema.cast(values))) {
        draftRef.current = null;
        contentProps.onClose();
        showSuccess(savedMessage);
      }
    },
  });

  useEffect(() => {
    draftRef.current = formik.values;
  }, [draftRef, formik.values]);

  return (
    <FormikProvider value={formik}>
      <ConfirmationContent
        isBusy={formik.isSubmitting}
        onConfirm={formik.submitForm}
        {...contentProps}
      />
    </FormikProvider>
  );
};

/**
 * A confirmation with fields. Closing it keeps the typed text for the next opening.
 *
 * @param {import('@components/sheets/Sheet').SheetProps} props Other props reach `ConfirmationContent`.
 * @param {import('yup').ObjectSchema} props.schema
 * @param {object} props.initialValues
 * @param {(values: object) => Promise<boolean>} props.onSave Resolves to true when it saved.
 * @param {string} props.savedMessage
 */
const NoteFormSheet = ({isOpen, title, ...formProps}) => {
  const draftRef = useRef(null);

  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <NoteForm draftRef={draftRef} {...formProps} />
    </Sheet>
  );
};

export default NoteFormSheet;
