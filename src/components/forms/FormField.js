import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import TextField from './TextField';

/**
 * Translates a validation error: a translation key, `{key, values}`, or text
 * that is already translated.
 */
const translateError = (error, {t, i18n}) => {
  if (typeof error !== 'string') {
    return t(error.key, error.values);
  }
  return i18n.exists(error) ? t(error) : error;
};

/**
 * Binds a field component to the enclosing Formik form. The error appears
 * after a non-empty field loses focus, or after the form is submitted.
 *
 * @param {{name: string, as?: import('react').ComponentType}} props
 *   `as` defaults to `TextField`; any other component takes `value`, `onChange` and `error`.
 */
const FormField = ({name, as: Field = TextField, ...props}) => {
  const translation = useTranslation();
  const [{value}, {error, touched}, {setValue, setTouched}] = useField(name);
  const handleChange = nextValue => setValue(nextValue);
  const handlers =
    Field === TextField
      ? {onChangeText: handleChange, onBlur: () => value && setTouched(true)}
      : {onChange: handleChange};

  return (
    <Field
      value={value}
      error={touched && error ? translateError(error, translation) : undefined}
      {...handlers}
      {...props}
    />
  );
};

export default FormField;
