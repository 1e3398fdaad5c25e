import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { plainDigits } from '#rules';
import { invalid } from '../../http/errors.js';

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// A number copied from a contact card often comes wrapped in direction marks.
const INVISIBLE = /\p{Cf}/gu;

const phoneReader = (passes) => (text, defaultCountry, field) => {
  const typed = plainDigits(text.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim();
  const phone = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  if (phone && passes(phone)) return phone.number;
  const hint = 'Check its digits, and start with + and the country code if it is from abroad.';
  throw invalid(`That is not a whole phone number. ${hint}`, field);
};

const loginReader = (readNumber) => (text, defaultRegion) => {
  if (!/[@\p{L}]/u.test(text)) {
    return { column: 'phone', login: readNumber(text, defaultRegion, 'login') };
  }
  const login = text.normalize('NFC').replace(INVISIBLE, '').trim().toLowerCase();
  if (EMAIL.test(login)) return { column: 'email', login };
  throw invalid('Enter a phone number, or an e-mail like name@example.org.', 'login');
};

/** A valid number in international form, however it was typed. */
export const readPhone = phoneReader((phone) => phone.isValid());

/** Gives the column that holds this kind of login, and the one way that it is written there. */
export const readNewLogin = loginReader(readPhone);

/** The same for an account that may exist, whose number need only have a possible length. */
export const readLogin = loginReader(phoneReader((phone) => phone.isPossible()));
