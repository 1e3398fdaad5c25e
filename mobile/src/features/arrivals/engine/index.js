// An arrival's way through this folder:
//   shutter → stamp → disk → naming → sign (with deviceKey) → outbox → sendRecord → sendPhoto → copies
// It is handed the device and the API, and imports neither, so it also runs in plain Node.
import { createSyncedClock } from '../../time/syncedClock.js';
import { isDelivered, isUnnamed, withRecords } from './capture.js';
import { createCopies } from './copies.js';
import { createDeviceKey } from './deviceKey.js';
import { createDisk } from './disk.js';
import { withBird } from './naming.js';
import { createOutbox } from './outbox.js';
import { createKeyRegistrar } from './sendRecord.js';
import { pressShutter, reserveSeqs } from './shutter.js';
import { createSigning } from './sign.js';

const unparked = (capture) =>
  withRecords({ ...capture, photoRefusal: null }, () => ({ refusal: null }));

const submitted = (capture) => {
  if (isUnnamed(capture)) throw new Error('Say which bird it is first.');
  return { ...capture, submitted: true };
};

/**
 * Clocking for one user of a phone. `given` is { userId, sessionToken, api, uploadPhoto, storage,
 * keychain, files, device, readClock, watchFixes, keepWorking, later, random, onSync, onTouch,
 * onReceipt, onChange }. `onChange` is given whichever of { captures, upload, readProblem,
 * signProblem, sendProblem } changed. `captures` leaves out the copies of what has been delivered.
 */
export const startClocking = (given) => {
  const running = new AbortController();
  const base = { ...given, signal: running.signal };
  const report = (name) => (value) => given.onChange({ [name]: value });
  const reportProblem = (name) => (error) =>
    report(name)(error && { kind: error.kind, message: error.message });

  const clock = createSyncedClock(base);
  const deviceKey = createDeviceKey(base);
  const disk = createDisk(base, (all) => report('captures')(all.filter((it) => !isDelivered(it))));
  const registrar = createKeyRegistrar(base);
  const context = { ...base, clock, deviceKey, disk, registrar };
  const signAll = createSigning(context, {
    onSigned: () => send(),
    whenSent: async () => whenIdle(),
    onProblem: reportProblem('signProblem'),
  });
  const { send, whenIdle } = createOutbox(
    { ...context, signAll },
    { onProgress: report('upload'), onProblem: reportProblem('sendProblem') },
  );
  const copies = createCopies(context, { onLost: send });

  const sendStored = async () => {
    const failure = await disk.load().catch((error) => error);
    reportProblem('readProblem')(failure ?? null);
    // What is signed already need not wait for the keychain.
    send();
    await signAll();
    await whenIdle();
    await copies.compare();
    await whenIdle();
    await copies.makeRoom();
  };

  // Done ahead of need. If it fails, signing and sending do it again, and report the failure.
  const prepareKey = (use) =>
    deviceKey
      .open()
      .then(use)
      .catch(() => {});

  const amend = async (id, change) => {
    const capture = await disk.update(id, change);
    if (!capture) throw new Error('This photo is no longer on the phone.');
    return capture;
  };

  return {
    /** For launch, sign-in, foreground, reconnect and background wake-up. It never rejects. */
    wake: () =>
      Promise.all([clock.sync(), sendStored(), prepareKey(({ key }) => registrar.register(key))]),

    syncClock: clock.sync,

    /** A run's first signature takes many times as long as the rest. */
    warmUp: () => prepareKey(({ sign }) => sign('warm-up')),

    /** Takes { race, takePhoto } and perhaps a `bird`. Gives the stored capture, as a preview. */
    shoot: async (press) => {
      const capture = await pressShutter(context, press);
      signAll();
      copies.makeRoom();
      return capture;
    },

    /** Names its bird, or changes it. If the server already has the first, the admin is told. */
    name: async (id, bird) => {
      // Format 1 reserved only as many seqs as its own bird needed.
      const seqs = disk.find(id)?.seqCount < bird.entries.length && (await reserveSeqs(context));
      const capture = await amend(id, (held) => withBird({ ...held, ...seqs }, bird));
      signAll();
      if (capture.submitted) send();
      return capture;
    },

    /** Resolves once the capture is queued on disk. It waits for neither GPS nor network. */
    submit: async (id) => {
      const capture = await amend(id, submitted);
      send();
      whenIdle().then(given.keepWorking?.());
      return capture;
    },

    /** The capture or copy that this arrival came from, if it is on the phone. */
    captureOf: (arrivalId) =>
      disk.list().find(({ records }) => records.some((it) => it.arrivalId === arrivalId)),

    discard: disk.remove,

    retry: async (id) => {
      if (!disk.find(id)?.unreadable) await disk.note(id, unparked);
      await sendStored();
    },

    stop: () => running.abort(),
  };
};
