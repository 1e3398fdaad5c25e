import { Platform } from 'react-native';
import { phone } from '../phone';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = async ({ service }) => {
  await phone.intercept('keychain.get', service);
  const found = phone.secrets.get(service);
  if (found?.isLost && Platform.OS === 'android') {
    const error = new Error('Decryption failed: Authentication tag verification failed.');
    throw Object.assign(error, { code: 'E_INTERNAL_ERROR' });
  }
  return found ?? false;
};

export const setGenericPassword = async (username, password, { service, storage }) => {
  if (!username || !password) throw new Error('you passed empty or null username/password');
  await phone.beforeWrite('keychain.set', service);
  phone.secrets.set(service, { service, username, password, storage });
  return { service, storage };
};

export const resetGenericPassword = async ({ service }) => {
  await phone.intercept('keychain.reset', service);
  phone.secrets.delete(service);
  return true;
};
