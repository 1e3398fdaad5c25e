import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { invalid } from '../../http/errors.js';

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// A number copied from a contact card often comes wrapped in direction marks.
const INVISIBLE = /\p{Cf}/gu;

/** A number in international form, however it was typed. */
export const readPhone = (text, defaultCountry, field) => {
  const typed = text.normalize('NFKC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  const phone = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  if (phone?.isPossible()) return phone.number;
  const hint = 'Check its digits, and start with + and the country code if it is from abroad.';
  throw invalid(`That is not a whole phone number. ${hint}`, field);
};

/** Gives the column that holds this kind of login, and the one way that it is written there. */
export const readLogin = (text, defaultRegion) => {
  if (!/[@\p{L}]/u.test(text)) {
    return { column: 'phone', login: readPhone(text, defaultRegion, 'login') };
  }
  const login = text.normalize('NFC').replace(INVISIBLE, '').trim().toLowerCase();
  if (EMAIL.test(login)) return { column: 'email', login };
  throw invalid('Enter a phone number, or an e-mail like name@example.org.', 'login');
};
