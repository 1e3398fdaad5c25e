import { Platform } from 'react-native';
import { phone } from '../phone';

export const AndroidImportance = { HIGH: 4 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };

const channels = new Set();

const fromHtml = (html) =>
  html.replace(/<[^>]*>/g, '').replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code));

export default {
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
    if (phone.permissions.notifications !== 'granted') return;
    const shown = isAndroid ? fromHtml : String;
    phone.notifications.push({ ...data, title: shown(title), body: shown(body) });
  },
};
