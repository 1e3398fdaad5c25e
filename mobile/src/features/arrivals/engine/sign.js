import { encodeRecord, SECOND } from '@pigeon-race/rules';
import { oneAtATime } from '../../../utils/turns.js';
import { needsSigning, withRecords } from './capture.js';
import { fixAtShutter, fixMayStillCome } from './stamp.js';

const LOOK_AGAIN_MS = SECOND;
const AFTER_FAILURE_MS = 15 * SECOND;

const signed = (capture, { key, sign }) =>
  withRecords({ ...capture, key }, ({ arrivalId, entryId, seq }) => {
    const record = encodeRecord({ ...capture, arrivalId, entryId, seq, keyId: key.id });
    return { record, signature: sign(record) };
  });

const isUnfinished = (capture) => capture.awaitingFix || needsSigning(capture);

/**
 * Gives `signAll`, which signs each named capture as soon as it has a fix or the wait for one has
 * ended, and goes on by itself until none is left. It never rejects.
 */
export const createSigning = (context, { onSigned, whenSent, onProblem }) => {
  const { disk, deviceKey, readClock, watchFixes, keepWorking, later, signal } = context;
  const fixes = new Map();
  let stopWatching = null;
  let cancelTimer = null;

  const awaitingFix = () => disk.list().filter((capture) => capture.awaitingFix);

  const offerFix = (fix) => {
    for (const { id, reading } of awaitingFix()) {
      const close = !fixes.has(id) && fixAtShutter(fix, reading);
      if (!close) continue;
      fixes.set(id, close);
      signAll();
    }
  };

  // It needs no timer, since those stop when GPS does.
  const endWait = () => {
    const waiting = awaitingFix().filter(({ id }) => !fixes.has(id));
    waiting.forEach(({ id }) => fixes.set(id, null));
    if (waiting.length > 0) signAll();
  };

  /** The phone may go into a pocket before the fix comes. */
  const watchGps = () => {
    const letGo = keepWorking?.();
    const stop = watchFixes(offerFix, endWait);
    return () => {
      stop();
      whenSent().then(letGo);
    };
  };

  const followGps = () => {
    const wanted = !signal.aborted && awaitingFix().length > 0;
    if (wanted) stopWatching ??= watchGps();
    else {
      stopWatching?.();
      stopWatching = null;
    }
  };

  const signIfReady = async ({ id, reading, awaitingFix: waiting }) => {
    if (waiting) {
      if (!fixes.has(id) && fixMayStillCome(reading, readClock())) return;
      // Stored before the key is asked for, so that a keychain fault cannot cost the fix.
      const fix = fixes.get(id) ?? null;
      await disk.update(id, (capture) => ({ ...capture, fix, awaitingFix: false }));
      fixes.delete(id);
    }
    if (!needsSigning(disk.find(id) ?? {})) return;
    const signer = await deviceKey.open();
    await disk.update(id, (capture) => signed(capture, signer));
    onSigned();
  };

  const signAll = oneAtATime(async () => {
    cancelTimer?.();
    followGps();
    let problem = null;
    for (const capture of disk.list().filter(isUnfinished)) {
      await signIfReady(capture).catch((error) => {
        problem = error;
      });
    }
    followGps();
    onProblem(problem);
    if (!signal.aborted && disk.list().some(isUnfinished)) {
      cancelTimer = later(problem ? AFTER_FAILURE_MS : LOOK_AGAIN_MS, signAll);
    }
  });

  signal.addEventListener('abort', () => {
    cancelTimer?.();
    followGps();
  });
  return signAll;
};
