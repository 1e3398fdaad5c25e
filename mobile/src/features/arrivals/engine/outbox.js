import { SECOND } from '@pigeon-race/rules';
import { oneAtATime } from '../../../utils/turns.js';
import { createBackoff } from './backoff.js';
import { hasPhotoToSend, isChanging, isWitnessed, recordsToSend } from './capture.js';
import { reportChange, settleChange } from './sendChange.js';
import { sendPhoto } from './sendPhoto.js';
import { sendRecord } from './sendRecord.js';

// Half of the 10 s in which the server must witness a time that the phone cannot vouch for.
const RECORD_PATIENCE_MS = 5 * SECOND;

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

const firstOf = (failed) => [...failed.values()][0] ?? null;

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
  const { disk, later, signal } = context;
  let upload = null;
  let stuck = new Map();
  let lastPass = null;

  // Apart, because a server may turn photos away for hours while it still takes records.
  const [recordRetry, photoRetry] = [0, 1].map(() => createBackoff(context, () => send()));
  const settle = (retry, failure) => {
    retry.after(failure);
    onProblem(recordRetry.failure() ?? photoRetry.failure());
  };

  const jobsOf = (kind) => disk.list().flatMap((capture) => kind(context, capture));

  const sendSmall = async () => {
    const failed = new Map();
    for (const kind of SMALL_SENDS) await sendEach(jobsOf(kind), failed);
    stuck = failed;
    return firstOf(failed);
  };

  /** Gives whether the way is clear for photos. */
  const sendRecords = oneAtATime(async () => {
    const failure = await sendSmall().catch((error) => error);
    settle(recordRetry, failure);
    return !failure || mayBeThisOnesFault(failure);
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

  const pass = oneAtATime(async () => {
    if (signal.aborted || !(await sendRecords())) return;
    const photos = disk.list().filter(hasPhotoToSend);
    const sending = sendEach(photos.map(({ id }) => [id, photoJob(id)]));
    settle(photoRetry, await sending.then(firstOf, (error) => error));
  });

  /**
   * Records go beside a photo in flight, which is dropped only if new ones are slow or fail.
   * Dropping it frees little: a closed socket still sends its buffer, and the photo starts again.
   */
  const cutIn = (photo) => {
    const isNews = shouldGiveWay();
    const drop = () => isNews && photo.abort();
    const cancelDrop = later(RECORD_PATIENCE_MS, drop);
    sendRecords()
      .then((isClear) => isClear || drop())
      .finally(cancelDrop);
  };

  const send = () => {
    if (upload && !upload.signal.aborted) cutIn(upload);
    lastPass = pass();
  };

  signal.addEventListener('abort', () => upload?.abort());
  return { send, whenIdle: () => lastPass };
};
