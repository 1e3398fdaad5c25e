/*
 * The one simulated phone behind every mocked package. It outlives jest.resetModules().
 *
 * reset()            a new phone: online, everything granted, no GPS fix, the real time
 * permissions.NAME   camera, location, contacts, notifications: 'granted', 'denied' or
 *                    'undetermined', and 'approximate' for location
 * promptAnswer       what the user chooses when an undetermined permission is asked for
 * setFix(fix|null)   { lat, lng, accuracyM, mocked }; locationOn = false is the system's switch
 * setOnline(bool)    NetInfo reports it, and fetch fails while offline
 * advance(ms)        true time passes; sleep(ms) is the same with the screen off
 * setWallClock(ms)   the user sets the clock; trueTime() is not moved by it
 * background(), foreground(), wake() (a background fetch), openLink(url)
 * kill(), reboot()   the app's subscriptions end, and the test starts it again
 * diskFull, cameraBroken, bootIdHidden, contacts ([{ name, phone }]), pickerCancels
 * intercept          async (operation, name) => {}, awaited before each storage, keychain and
 *                    file call: throw to fail it, or never settle to stop the app there
 * Records: notifications, shared, sms, buzzes, settingsOpened, files, databases, secrets
 */
const realNow = Date.now;

const newState = () => ({
  permissions: {
    camera: 'granted',
    location: 'granted',
    contacts: 'granted',
    notifications: 'granted',
  },
  promptAnswer: 'granted',
  fix: null,
  lastKnownPosition: null,
  locationOn: true,
  online: true,
  appState: 'active',
  initialUrl: null,
  skippedMs: 0,
  sleptMs: 0,
  wallErrorMs: 0,
  bootedAt: realNow() - 3_600_000,
  bootId: crypto.randomUUID(),
  bootIdHidden: false,
  diskFull: false,
  cameraBroken: false,
  pickerCancels: false,
  intercept: async () => {},
  contacts: [],
  notifications: [],
  shared: [],
  sms: [],
  buzzes: 0,
  settingsOpened: 0,
  files: new Map(),
  folders: new Set(),
  databases: {},
  secrets: new Map(),
  dialog: null,
  subscriptions: new Set(),
});

const createPhone = () => {
  const phone = newState();
  const emit = (event, ...details) =>
    [...phone.subscriptions]
      .filter((subscription) => subscription.event === event)
      .map(({ listener }) => listener(...details));
  const enter = (...states) =>
    states.forEach((state) => {
      phone.appState = state;
      emit('appState', state);
    });

  return Object.assign(phone, {
    on: (event, listener) => {
      const subscription = { event, listener };
      phone.subscriptions.add(subscription);
      return () => phone.subscriptions.delete(subscription);
    },
    emit,
    reset: () => {
      Object.assign(phone, newState());
    },
    trueTime: () => realNow() + phone.skippedMs,
    wallTime: () => phone.trueTime() + phone.wallErrorMs,
    sinceBootMs: () => phone.trueTime() - phone.bootedAt,
    awakeMs: () => phone.sinceBootMs() - phone.sleptMs,
    advance: (ms) => {
      phone.skippedMs += ms;
      emit('gps');
    },
    setWallClock: (ms) => {
      phone.wallErrorMs = ms - phone.trueTime();
    },
    sleep: (ms) => {
      const wasOpen = phone.appState === 'active';
      if (wasOpen) phone.background();
      phone.skippedMs += ms;
      phone.sleptMs += ms;
      if (wasOpen) phone.foreground();
    },
    kill: () => phone.subscriptions.clear(),
    reboot: () => {
      phone.kill();
      Object.assign(phone, { bootedAt: phone.trueTime(), sleptMs: 0, bootId: crypto.randomUUID() });
    },
    background: () => enter('inactive', 'background'),
    foreground: () => enter('active'),
    wake: () => Promise.all(emit('wake')),
    openLink: (url) => emit('url', { url }),
    setFix: (fix) => {
      phone.fix = fix;
      emit('gps');
    },
    setOnline: (online) => {
      phone.online = online;
      emit('network');
    },
    prompt: (name) => {
      if (phone.permissions[name] === 'undetermined') phone.permissions[name] = phone.promptAnswer;
      return phone.permissions[name];
    },
    beforeWrite: async (operation, name) => {
      await phone.intercept(operation, name);
      if (phone.diskFull) throw new Error('ENOSPC: no space left on device');
    },
  });
};

export const phone = (globalThis[Symbol.for('phone')] ??= createPhone());
