// Phone browsers show notifications only through a service worker, which this build lacks.
const canNotify = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export const Notifier = {
  notify: async (userId, title, body) => {
    if (canNotify && Notification.permission === 'granted') {
      new Notification(title, { body, data: { userId } });
    }
  },

  requestPermission: async () =>
    canNotify && (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied',
};
