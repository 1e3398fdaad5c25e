// An arrival's way through this folder:
//   shutter → stamp → disk → sign (with deviceKey) → outbox → sendRecord → sendPhoto
// It is handed the device and the API, and imports neither, so it also runs in plain Node.
import { createSyncedClock } from '../../time/syncedClock.js';
import { withRecords } from './capture.js';
import { createDeviceKey } from './deviceKey.js';
import { createDisk } from './disk.js';
import { createOutbox } from './outbox.js';
import { createKeyRegistrar } from './sendRecord.js';
import { pressShutter } from './shutter.js';
import { createSigning } from './sign.js';

const unparked = (capture) =>
  withRecords({ ...capture, photoRefusal: null }, () => ({ refusal: null }));

/**
 * Clocking for one user of a phone. `given` is { userId, sessionToken, api, uploadPhoto, storage,
 * keychain, files, device, readClock, watchFixes, later, random, onSync, onReceipt, onChange }.
 * `onChange` is given whichever of { captures, upload, readProblem, signProblem, sendProblem } changed.
 */
export const startClocking = (given) => {
  const running = new AbortController();
  const base = { ...given, signal: running.signal };
  const report = (name) => (value) => given.onChange({ [name]: value });
  const reportProblem = (name) => (error) =>
    report(name)(error && { kind: error.kind, message: error.message });

  const clock = createSyncedClock(base);
  const deviceKey = createDeviceKey(base);
  const disk = createDisk(base, report('captures'));
  const registerKey = createKeyRegistrar(base);
  const context = { ...base, clock, deviceKey, disk, registerKey };
  const { send, whenIdle } = createOutbox(context, {
    onProgress: report('upload'),
    onProblem: reportProblem('sendProblem'),
  });
  const signAll = createSigning(context, {
    onSigned: send,
    onProblem: reportProblem('signProblem'),
  });

  const sendStored = async () => {
    const failure = await disk.load().catch((error) => error);
    reportProblem('readProblem')(failure ?? null);
    // What is signed already need not wait for the keychain.
    send();
    await signAll();
    await whenIdle();
  };

  // Done ahead of need. If it fails, signing and sending do it again, and report the failure.
  const prepareKey = (use) =>
    deviceKey
      .open()
      .then(use)
      .catch(() => {});

  return {
    /** For launch, sign-in, foreground, reconnect and background wake-up. It never rejects. */
    wake: () =>
      Promise.all([clock.sync(), sendStored(), prepareKey(({ key }) => registerKey(key))]),

    syncClock: clock.sync,

    /** A run's first signature takes many times as long as the rest. */
    warmUp: () => prepareKey(({ sign }) => sign('warm-up')),

    /** Takes { race, bird, takePhoto }, and gives the stored capture, which is then a preview. */
    shoot: async (press) => {
      const capture = await pressShutter(context, press);
      signAll();
      return capture;
    },

    /** Resolves once the capture is queued on disk. It waits for neither GPS nor network. */
    submit: async (id) => {
      const capture = await disk.update(id, (held) => ({ ...held, submitted: true }));
      if (!capture) throw new Error('This photo is no longer on the phone.');
      send();
      return capture;
    },

    discard: disk.remove,

    retry: async (id) => {
      if (!disk.find(id)?.unreadable) await disk.note(id, unparked);
      await sendStored();
    },

    stop: () => running.abort(),
  };
};
