import { Platform } from 'react-native';
import { phone } from '../phone';

const named = (prefix, ...names) =>
  Object.fromEntries(names.map((name) => [name, `${prefix}.permission.${name}`]));

export const PERMISSIONS = {
  ANDROID: named(
    'android',
    'CAMERA',
    'READ_CONTACTS',
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
  ),
  IOS: named('ios', 'CAMERA', 'CONTACTS', 'LOCATION_WHEN_IN_USE'),
};
export const RESULTS = {
  GRANTED: 'granted',
  LIMITED: 'limited',
  DENIED: 'denied',
  BLOCKED: 'blocked',
};

const nameOf = (permission) => permission.match(/CAMERA|CONTACTS|LOCATION/)[0].toLowerCase();

const resultOf = (permission, refused) => {
  if (permission === PERMISSIONS.IOS.LOCATION_WHEN_IN_USE && !phone.locationOn) return refused;
  const state = phone.permissions[nameOf(permission)];
  if (state === 'undetermined') return RESULTS.DENIED;
  if (state === 'approximate' && permission.includes('FINE')) return RESULTS.DENIED;
  return state === 'denied' ? refused : RESULTS.GRANTED;
};

const resultsOf = (permissions, refused) =>
  Object.fromEntries(permissions.map((permission) => [permission, resultOf(permission, refused)]));

// Android tells of a refusal only in answer to a request.
export const checkMultiple = async (permissions) =>
  resultsOf(permissions, Platform.OS === 'android' ? RESULTS.DENIED : RESULTS.BLOCKED);

export const requestMultiple = async (permissions) => {
  permissions.map(nameOf).forEach(phone.prompt);
  return resultsOf(permissions, RESULTS.BLOCKED);
};

export const checkLocationAccuracy = async () => {
  if (Platform.OS !== 'ios') throw new Error('Only supported by iOS 14 and above');
  return phone.permissions.location === 'approximate' ? 'reduced' : 'full';
};
