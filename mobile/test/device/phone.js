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
 *                    out of sight, the app's timers and GPS stop: see mayRunTimers
 * kill(), reboot()   the app's subscriptions, timers and requests end, and the test starts it again
 * fillDisk(bytesLeft) other apps take the rest; with diskFull = true, deleting does not help
 * interruptCamera(), resumeCamera(), loseKeystore() (Android)
 * hasTorch, cameraBroken, bootIdHidden, contacts ([{ name, phone }]), pickerCancels
 * intercept          async (operation, name) => {}, awaited before each storage, keychain and
 *                    file call: throw to fail it, or never settle to stop the app there
 * Records: notifications, shared, sms, buzzes, settingsOpened, files, reserve, databases, secrets,
 *          screenKeptOn, torchOn, focusTaps, crashes, service (Android's foreground service)
 */
const realNow = Date.now;

// What AppDelegate.swift asks for.
const IOS_GRACE_MS = 25_000;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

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
  diskBytes: 8e9,
  cameraBroken: false,
  cameraInterrupted: false,
  hasTorch: true,
  torchOn: false,
  focusTaps: 0,
  screenKeptOn: false,
  service: null,
  crashes: 0,
  leftAt: -Infinity,
  pickerCancels: false,
  intercept: async () => {},
  contacts: [],
  notifications: [],
  shared: [],
  sms: [],
  buzzes: 0,
  settingsOpened: 0,
  files: new Map(),
  reserve: new Map(),
  folders: new Set(),
  databases: {},
  secrets: new Map(),
  dialog: null,
  subscriptions: new Set(),
  appRun: Symbol('run'),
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
      emit('timers');
    });
  const usedBytes = () =>
    sum(
      [phone.files, phone.reserve, ...Object.values(phone.databases)]
        .flatMap((kept) => [...kept.values()])
        .map(({ length }) => length),
    );
  const setInterrupted = (cameraInterrupted) => () => {
    phone.cameraInterrupted = cameraInterrupted;
    emit('camera');
  };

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
    kill: () => {
      phone.subscriptions.clear();
      Object.assign(phone, { service: null, appRun: Symbol('run') });
    },
    reboot: () => {
      phone.kill();
      Object.assign(phone, { bootedAt: phone.trueTime(), sleptMs: 0, bootId: crypto.randomUUID() });
    },
    background: () => {
      phone.leftAt = phone.trueTime();
      enter('inactive', 'background');
    },
    mayRunTimers: (platform) =>
      phone.appState !== 'background' ||
      [...phone.subscriptions].some(({ event }) => event === 'task') ||
      (platform === 'ios' && phone.trueTime() - phone.leftAt < IOS_GRACE_MS),
    /** A headless task on Android, or a background fetch on iOS: timers run until it settles. */
    runInBackground: async (task) => {
      const end = phone.on('task', () => {});
      emit('timers');
      return task().finally(end);
    },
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
    interruptCamera: setInterrupted(true),
    resumeCamera: setInterrupted(false),
    loseKeystore: () => phone.secrets.forEach((secret) => Object.assign(secret, { isLost: true })),
    freeBytes: () => (phone.diskFull ? 0 : Math.max(0, phone.diskBytes - usedBytes())),
    fillDisk: (bytesLeft = 0) => {
      phone.diskBytes = usedBytes() + bytesLeft;
    },
    beforeWrite: async (operation, name, bytes = 1) => {
      await phone.intercept(operation, name);
      if (phone.freeBytes() < bytes) throw new Error('ENOSPC: no space left on device');
    },
  });
};

export const phone = (globalThis[Symbol.for('phone')] ??= createPhone());
