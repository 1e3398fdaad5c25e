import { Platform } from 'react-native';
import { phone } from '../phone';

export const AndroidImportance = { LOW: 2, HIGH: 4 };
export const AndroidForegroundServiceType = { FOREGROUND_SERVICE_TYPE_LOCATION: 8 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };

const channels = new Set();

const fromHtml = (html) =>
  html.replace(/<[^>]*>/g, '').replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code));

let serviceTask;

// On a phone these two are native exceptions, which end the app.
const startService = ({ foregroundServiceTypes }) => {
  if (phone.service) return;
  const isPermitted = ['granted', 'approximate'].includes(phone.permissions.location);
  if (phone.appState === 'background' || !isPermitted) {
    phone.crashes += 1;
    return;
  }
  phone.service = foregroundServiceTypes;
  phone.runInBackground(serviceTask);
};

export default {
  registerForegroundService: (task) => {
    serviceTask = task;
  },
  stopForegroundService: async () => {
    phone.service = null;
  },
  onBackgroundEvent: () => {},
  requestPermission: async () => ({
    authorizationStatus: Number(phone.prompt('notifications') === 'granted'),
  }),
  createChannel: async ({ id }) => {
    channels.add(id);
    return Platform.OS === 'android' ? id : '';
  },
  displayNotification: async ({ title, body, data, android }) => {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !channels.has(android.channelId)) throw new Error('Unknown channelId');
    if (isAndroid && android.asForegroundService) return startService(android);
    if (phone.permissions.notifications !== 'granted') return;
    const shown = isAndroid ? fromHtml : String;
    phone.notifications.push({ ...data, title: shown(title), body: shown(body) });
  },
};
