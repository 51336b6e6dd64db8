import {useFormik} from 'formik';
import {useRef} from 'react';
import {getErrorMessage, getFieldErrors} from '@api/errorMessages';

/**
 * A Formik form whose `onSubmit` sends a request. When that rejects, field
 * errors appear under their fields and any other failure becomes `status`.
 *
 * @param {import('formik').FormikConfig<object>} config
 * @returns {{
 *   formik: import('formik').FormikProps<object>,
 *   linkInput: (name: string, nextName?: string) => object,
 * }} `linkInput` returns the props of a `FormField` whose return key focuses `nextName`, or else submits.
 */
export const useRequestForm = ({onSubmit, ...config}) => {
  const inputsByName = useRef({});

  const formik = useFormik({
    ...config,
    // A change has already validated the text, and validating again would clear the server's errors.
    validateOnBlur: false,
    onSubmit: async (values, {setErrors, setStatus}) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldErrors = getFieldErrors(error);
        const fields = Object.keys(fieldErrors);
        setErrors(fieldErrors);
        if (fields.length === 0 || fields.some(field => !(field in values))) {
          setStatus(Object.values(fieldErrors)[0] ?? getErrorMessage(error));
        }
      }
    },
  });

  const submitForm = () => {
    if (!formik.isSubmitting) {
      formik.submitForm();
    }
  };

  const linkInput = (name, nextName) => ({
    name,
    ref: input => {
      inputsByName.current[name] = input;
    },
    ...(nextName
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => inputsByName.current[nextName]?.focus(),
        }
      : {returnKeyType: 'done', onSubmitEditing: submitForm}),
  });

  return {formik, linkInput};
};
