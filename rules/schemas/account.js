import { position, shape, text, verbatim } from './fields.js';

const login = text('phone number or e-mail', 254);
const password = verbatim('password')
  .max(200, 'The password can have 200 characters at most.')
  .required('Enter the password.');
const newPassword = password.min(8, 'The password needs at least 8 characters.');

export const signInSchema = shape({ login, password });

export const signUpSchema = shape({ login, password: newPassword });

export const passwordChangeSchema = shape({ currentPassword: password, newPassword });

export const profileSchema = shape({
  displayName: text('name'),
  loftName: text('loft name'),
  loft: position("loft's position"),
});
