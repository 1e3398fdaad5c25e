import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL = { id: 'decisions', name: 'Club decisions', importance: AndroidImportance.HIGH };

/** Android renders a notification as HTML, and these hold names and reasons that people typed. */
const asText = (text) =>
  Platform.OS === 'android' ? text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`) : text;

// A press only opens the app, but notifee warns unless something takes the event.
notifee.onBackgroundEvent(async () => {});

export const Notifier = {
  notify: async (userId, title, body) => {
    await notifee.displayNotification({
      title: asText(title),
      body: asText(body),
      data: { userId },
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },

  requestPermission: async () => {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },
};
