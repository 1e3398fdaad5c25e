import { phoneFetch } from './link';
import { phone } from './phone';
import { installTimers } from './timers';

/** Puts the phone's clocks and its link under the globals that the app uses. */
export const installRuntime = () => {
  globalThis.Date = new Proxy(Date, {
    get: (target, name) => (name === 'now' ? phone.wallTime : target[name]),
    construct: (target, parts, subclass) =>
      Reflect.construct(target, parts.length ? parts : [phone.wallTime()], subclass),
  });
  performance.now = phone.awakeMs;
  installTimers();
  globalThis.fetch = phoneFetch;

  // React Native sends the file behind a { uri } part, where Node would send "[object Object]".
  globalThis.FormData = class extends FormData {
    append(field, part) {
      if (!part.uri) return super.append(field, part);
      const bytes = phone.files.get(part.uri.replace('file://', ''));
      if (!bytes || !part.uri.startsWith('file://') || !part.name || !part.type) {
        throw new TypeError('Network request failed');
      }
      return super.append(field, new Blob([bytes], { type: part.type }), part.name);
    }
  };
};

export const AppState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (event, listener) => ({
    remove: phone.on(event === 'change' ? 'appState' : event, listener),
  }),
};

export const Linking = {
  getInitialURL: async () => phone.initialUrl,
  addEventListener: (event, listener) => ({ remove: phone.on(event, listener) }),
  openSettings: async () => {
    phone.settingsOpened += 1;
  },
  openURL: async (url) => {
    const [, number, body] = url.match(/^sms:([^?&]*)[?&]body=([^&#]*)$/) ?? [];
    if (!number) throw new Error(`Unable to open URL: ${url}`);
    phone.sms.push({ phone: number, text: decodeURIComponent(body), url });
  },
};

export const Vibration = {
  vibrate: () => {
    phone.buzzes += 1;
  },
};
