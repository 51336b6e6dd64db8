import {mixed, object, string} from 'yup';
import {
  buildOptionalEmail,
  buildOptionalPhone,
  buildOptionalText,
  buildRequiredText,
  countCharacters,
} from './fields';

const MAX_TITLE_LENGTH = 100;
const MAX_CUSTOMER_NAME_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 300;
const MAX_NOTES_LENGTH = 2000;

/** For the `{address, lat, lon}` of an `AddressField`. */
const siteSchema = mixed().test(
  'maxLength',
  {key: 'auth:validation.tooLong', values: {maxLength: MAX_ADDRESS_LENGTH}},
  site => countCharacters(site?.address?.trim()) <= MAX_ADDRESS_LENGTH,
);

export const jobSchema = object({
  title: buildRequiredText(MAX_TITLE_LENGTH, 'jobs:validation.title'),
  customerId: string().required('jobs:validation.customer'),
  site: siteSchema
    .test('address', 'jobs:validation.address', ({address}) =>
      Boolean(address?.trim()),
    )
    .test(
      'position',
      'jobs:validation.pin',
      ({address, lat}) => !address?.trim() || lat !== null,
    ),
  notes: buildOptionalText(MAX_NOTES_LENGTH),
});

/** @param {string} country The ISO 3166-1 code assumed for a national phone number. */
export const buildCustomerSchema = country =>
  object({
    name: buildRequiredText(
      MAX_CUSTOMER_NAME_LENGTH,
      'customers:editor.nameRequired',
    ),
    phone: buildOptionalPhone(country),
    email: buildOptionalEmail(),
    site: siteSchema,
    notes: buildOptionalText(MAX_NOTES_LENGTH),
  });
