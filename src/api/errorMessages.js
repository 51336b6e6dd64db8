import {i18n, NAMESPACES} from '@translations/index';

const translateFirstKey = keys => i18n.t(keys, {ns: ['errors', ...NAMESPACES]});

/**
 * Words an error for the user. Each namespace lists its codes under `errors`.
 *
 * @param {{code?: string} | undefined} error
 * @returns {string}
 */
export const getErrorMessage = error =>
  translateFirstKey([`errors.${error?.code}`, 'errors.unexpected_error']);

/**
 * Maps the server's field errors to the argument of Formik's `setErrors`.
 * `fieldErrors.<field>.<code>` in any namespace replaces the general wording.
 *
 * @param {import('./errors').RequestError} error
 * @returns {Record<string, string>}
 */
export const getFieldErrors = error =>
  Object.fromEntries(
    (error.fieldErrors ?? []).map(({field, code}) => [
      field,
      translateFirstKey([
        `fieldErrors.${field}.${code}`,
        `anyField.${code}`,
        'anyField.invalid',
      ]),
    ]),
  );
