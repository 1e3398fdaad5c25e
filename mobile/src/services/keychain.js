import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { withRoom } from './reserve';

const serviceOf = (name) => `org.pigeonrace.app.${name}`;

// When Android's Keystore has lost a key, the library makes a new one, which can never decrypt
// what is stored. Only the message tells this from a passing fault.
const KEY_LOST = /Authentication tag verification failed/;

/**
 * Null means absent, or lost for good. A keychain that cannot be read for now rejects, so no caller
 * replaces a live key.
 */
export const readSecret = async (name) => {
  const found = await getGenericPassword({ service: serviceOf(name) }).catch((error) => {
    if (!KEY_LOST.test(error.message)) throw error;
  });
  return found ? found.password : null;
};

export const writeSecret = async (name, value) => {
  const options = {
    service: serviceOf(name),
    // The outbox sends while the phone is locked, and a key must not follow a backup elsewhere.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  };
  await withRoom(() => setGenericPassword(name, value, options));
};

export const removeSecret = async (name) => {
  await resetGenericPassword({ service: serviceOf(name) });
};
