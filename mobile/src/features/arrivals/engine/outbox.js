import { MINUTE, SECOND } from '@pigeon-race/rules';
import { oneAtATime } from '../../../utils/turns.js';
import { hasPhotoToSend, isChanging, isWitnessed, recordsToSend } from './capture.js';
import { reportChange, settleChange } from './sendChange.js';
import { sendPhoto } from './sendPhoto.js';
import { sendRecord } from './sendRecord.js';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = MINUTE;
// Well inside the 10 minutes after which a phone that was online has been slow to upload.
const LONGEST_RETRY_AFTER_MS = 5 * MINUTE;
// Half of the 10 s in which the server must witness a time that the phone cannot vouch for.
const RECORD_PATIENCE_MS = 5 * SECOND;

const retryDelayMs = (failures, { retryAfterMs = 0 }, random) => {
  const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS) + (backoffMs * (1 + random())) / 2;
};

/** Any other failure would meet the next one too. One with no kind is the phone's own. */
const mayBeThisOnesFault = ({ kind, status }) => !kind || status === 500 || status === 413;

// All that goes before any photo, in order. Each gives a capture's jobs, as [name, run].
const SMALL_SENDS = [
  (context, capture) =>
    isChanging(capture) ? [[capture.id, () => settleChange(context, capture)]] : [],
  (context, capture) =>
    recordsToSend(capture).map((it) => [it.arrivalId, () => sendRecord(context, capture, it)]),
  (context, capture) =>
    capture.changeTo && isWitnessed(capture)
      ? [[capture.id, () => reportChange(context, capture)]]
      : [],
];

/** Gives the jobs that failed by their own fault, by name. Those do not hold up the rest. */
const sendEach = async (jobs, failed = new Map()) => {
  for (const [name, run] of jobs) {
    await run().catch((error) =>
      mayBeThisOnesFault(error) ? failed.set(name, error) : Promise.reject(error),
    );
  }
  return failed;
};

/**
 * `send` sends every record and then every photo, oldest first, and goes on trying by
 * itself. `whenIdle` resolves once it has had a go at all that it was asked to send.
 * `onProgress` is given { captureId, share } for a photo, or null.
 */
export const createOutbox = (context, { onProgress, onProblem }) => {
  const { disk, later, random, signal } = context;
  let upload = null;
  let stuck = new Map();
  let failures = 0;
  let cancelRetry = null;
  let lastPass = null;

  const tryAgainLater = (failure) => {
    cancelRetry?.();
    failures += 1;
    onProblem(failure);
    // Without a token there is nothing to try, and signing in sends again.
    if (failure.kind === 'signedOut' || signal.aborted) return;
    cancelRetry = later(retryDelayMs(failures, failure, random), send);
  };

  const jobsOf = (kind) => disk.list().flatMap((capture) => kind(context, capture));

  const sendRecords = oneAtATime(async () => {
    const failed = new Map();
    for (const kind of SMALL_SENDS) await sendEach(jobsOf(kind), failed);
    stuck = failed;
    // Its next try does not wait for the photos to end.
    if (stuck.size > 0) tryAgainLater([...stuck.values()][0]);
  });

  const shouldGiveWay = () =>
    signal.aborted || SMALL_SENDS.flatMap(jobsOf).some(([name]) => !stuck.has(name));

  const photoJob = (captureId) => async () => {
    const capture = disk.find(captureId);
    if (!capture || !hasPhotoToSend(capture) || shouldGiveWay()) return;
    upload = new AbortController();
    const report = (share) => onProgress({ captureId, share });
    report(0);
    try {
      await sendPhoto(context, capture, { signal: upload.signal, onProgress: report });
    } catch (error) {
      if (!upload.signal.aborted) throw error;
    } finally {
      upload = null;
      onProgress(null);
    }
  };

  const sendAll = async () => {
    await sendRecords();
    const photos = disk.list().filter(hasPhotoToSend);
    const [failure] = (await sendEach(photos.map(({ id }) => [id, photoJob(id)]))).values();
    return failure;
  };

  const pass = oneAtATime(async () => {
    cancelRetry?.();
    if (signal.aborted) return;
    const failure = await sendAll().catch((error) => error);
    if (failure) tryAgainLater(failure);
    else if (stuck.size === 0) {
      failures = 0;
      onProblem(null);
    }
  });

  /**
   * Records go beside a photo in flight, which is dropped only if new ones are slow or fail.
   * Dropping it frees little: a closed socket still sends its buffer, and the photo starts again.
   */
  const cutIn = (photo) => {
    const isNews = shouldGiveWay();
    const drop = () => isNews && photo.abort();
    const cancelDrop = later(RECORD_PATIENCE_MS, drop);
    sendRecords().catch(drop).finally(cancelDrop);
  };

  const send = () => {
    if (upload && !upload.signal.aborted) cutIn(upload);
    lastPass = pass();
  };

  signal.addEventListener('abort', () => {
    cancelRetry?.();
    upload?.abort();
  });
  return { send, whenIdle: () => lastPass };
};
