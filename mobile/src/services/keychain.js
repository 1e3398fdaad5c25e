import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceOf = (name) => `org.pigeonrace.app.${name}`;

/** Null means absent. A keychain that cannot be read rejects, so no caller replaces a live key. */
export const readSecret = async (name) => {
  const found = await getGenericPassword({ service: serviceOf(name) });
  return found ? found.password : null;
};

export const writeSecret = async (name, value) => {
  await setGenericPassword(name, value, {
    service: serviceOf(name),
    // The outbox sends while the phone is locked, and a key must not follow a backup elsewhere.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
};

export const removeSecret = async (name) => {
  await resetGenericPassword({ service: serviceOf(name) });
};
