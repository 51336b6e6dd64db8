import {object, string} from 'yup';
import {
  buildOptionalEmail,
  buildOptionalPhone,
  buildOptionalText,
  buildRequiredEmail,
  buildRequiredText,
  countCharacters,
} from './fields';

const MAX_NAME_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 200;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const CODE_LENGTH = 8;

const name = buildRequiredText(MAX_NAME_LENGTH);
const email = buildRequiredEmail();
const currentPassword = string().required('auth:validation.passwordRequired');

const newPassword = string()
  .test(
    'minLength',
    {key: 'auth:validation.tooShort', values: {minLength: MIN_PASSWORD_LENGTH}},
    text => countCharacters(text) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'maxLength',
    {key: 'auth:validation.tooLong', values: {maxLength: MAX_PASSWORD_LENGTH}},
    text => countCharacters(text) <= MAX_PASSWORD_LENGTH,
  );

const code = string().test(
  'length',
  'auth:validation.codeIncomplete',
  text => text?.length === CODE_LENGTH,
);

export const signInSchema = object({email, password: currentPassword});

export const signUpSchema = object({
  name,
  businessName: name,
  email,
  password: newPassword,
});

export const emailSchema = object({email});

export const codeSchema = object({code});

export const inviteCheckSchema = object({code, email});

export const newMemberSchema = object({name, password: newPassword});

export const passwordResetSchema = object({code, password: newPassword});

export const passwordChangeSchema = object({currentPassword, newPassword});

export const accountDeletionSchema = object({password: currentPassword});

/** @type {(text: string | undefined, storedEmail: string) => boolean} */
export const isDifferentEmail = (text, storedEmail) =>
  text?.trim().toLowerCase() !== storedEmail;

/** @param {import('@api/schema').Profile} profile */
export const buildProfileSchema = ({user, business}) =>
  object({
    name,
    email,
    phone: buildOptionalPhone(business.country),
    password: string().when('email', ([text], schema) =>
      isDifferentEmail(text, user.email) ? currentPassword : schema,
    ),
  });

export const businessSchema = object({
  name,
  email: buildOptionalEmail(),
  phone: string().when('country', ([country]) => buildOptionalPhone(country)),
  address: buildOptionalText(MAX_ADDRESS_LENGTH),
});
