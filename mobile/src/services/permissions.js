import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  PERMISSIONS,
  RESULTS,
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';
import { takeTurns } from '../utils/turns';
import { isPermitted } from './isPermitted';

export { isPermitted };

const { ANDROID, IOS } = PERMISSIONS;

// Android wants coarse location asked for along with fine, and the user may grant it alone.
const NEEDED = Platform.select({
  android: {
    camera: [ANDROID.CAMERA],
    contacts: [ANDROID.READ_CONTACTS],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  },
  ios: { camera: [IOS.CAMERA], contacts: [IOS.CONTACTS], location: [IOS.LOCATION_WHEN_IN_USE] },
});

// Android reports a refusal just as it reports "never asked", so this run remembers asking.
const asked = new Set();

const isAllowed = (result) => result === RESULTS.GRANTED || result === RESULTS.LIMITED;

const isReduced = async (name) =>
  name === 'location' && Platform.OS === 'ios' && (await checkLocationAccuracy()) === 'reduced';

const answerOf = async (name, results) => {
  const [full, coarse] = NEEDED[name].map((permission) => results[permission]);
  if (isAllowed(full)) return (await isReduced(name)) ? 'approximate' : 'granted';
  if (isAllowed(coarse)) return 'approximate';
  const wasRefused = Platform.OS === 'android' && asked.has(name);
  return full === RESULTS.DENIED && !wasRefused ? 'undetermined' : 'denied';
};

/** 'granted', 'denied' or 'undetermined', and for location also 'approximate' or 'off'. */
const stateOf = async (name, results) => {
  const answer = await answerOf(name, results);
  // While Location Services are off, an iPhone reports a refusal whatever the user answered.
  const maySayOff = name === 'location' && (Platform.OS === 'ios' || isPermitted(answer));
  return maySayOff && !(await isLocationEnabled()) ? 'off' : answer;
};

export const checkPermission = async (name) => stateOf(name, await checkMultiple(NEEDED[name]));

// Android dismisses a prompt that is raised while another is showing.
const inTurn = takeTurns();

export const requestPermission = (name) =>
  inTurn(async () => {
    const results = await requestMultiple(NEEDED[name]);
    asked.add(name);
    return stateOf(name, results);
  });
