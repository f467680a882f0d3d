import { object, ref, string } from 'yup';

const MIN_PASSWORD_LENGTH = 8;
export const DELETION_KEYWORD = 'DELETE';

// Each message is an error code.
const email = string()
  .trim()
  .required('required')
  .email('invalidEmail')
  .matches(/@.+\..+/, { message: 'invalidEmail', excludeEmptyString: true });
const currentPassword = string().required('required');
const newPassword = string().required('required').min(MIN_PASSWORD_LENGTH, 'weakPassword');

export const SIGN_IN_SCHEMA = object({ email, password: currentPassword });
export const SIGN_UP_SCHEMA = object({ email, password: newPassword });
export const PASSWORD_RESET_SCHEMA = object({ email });
export const PASSWORD_CHANGE_SCHEMA = object({
  currentPassword,
  newPassword: newPassword.notOneOf([ref('currentPassword')], 'passwordUnchanged'),
});
export const ACCOUNT_DELETION_SCHEMA = object({
  keyword: string().trim().required('required').oneOf([DELETION_KEYWORD], 'keywordMismatch'),
  password: currentPassword,
});
