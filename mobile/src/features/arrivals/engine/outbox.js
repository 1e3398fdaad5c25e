import { MINUTE, SECOND } from '@pigeon-race/rules';
import { oneAtATime } from '../../../utils/turns.js';
import { hasPhotoToSend, isDelivered, recordsToSend } from './capture.js';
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

/** Any other failure would meet the next one too. */
const mayBeThisOnesFault = ({ status }) => status === 500 || status === 413;

/** One that fails by its own fault does not hold up the rest. Rejects with the last failure. */
const sendEach = async (jobs) => {
  let failure = null;
  for (const job of jobs) {
    failure = await job().then(
      () => failure,
      (error) => (mayBeThisOnesFault(error) ? error : Promise.reject(error)),
    );
  }
  if (failure) throw failure;
};

/**
 * `send` sends every record and then every photo, oldest first, and goes on trying by
 * itself. `whenIdle` resolves once it has had a go at all that it was asked to send.
 * `onProgress` is given { captureId, share } for a photo, or null.
 */
export const createOutbox = (context, { onProgress, onProblem }) => {
  const { disk, later, random, signal } = context;
  let upload = null;
  let failures = 0;
  let cancelRetry = null;
  let lastPass = null;

  const recordJobs = () =>
    disk
      .list()
      .flatMap((capture) =>
        recordsToSend(capture).map((record) => () => sendRecord(context, capture, record)),
      );

  const sendRecords = oneAtATime(() => sendEach(recordJobs()));

  const shouldGiveWay = () => signal.aborted || recordJobs().length > 0;

  const clearDelivered = async () => {
    for (const { id } of disk.list().filter(isDelivered)) await disk.remove(id);
  };

  const photoJob = (captureId) => async () => {
    const capture = disk.find(captureId);
    if (!capture || shouldGiveWay()) return;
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
    await clearDelivered();
  };

  const sendAll = async () => {
    await sendRecords();
    const photos = disk.list().filter(hasPhotoToSend);
    await sendEach(photos.map(({ id }) => photoJob(id)));
    await clearDelivered();
  };

  const pass = oneAtATime(async () => {
    cancelRetry?.();
    if (signal.aborted) return;
    const failure = await sendAll().catch((error) => error);
    failures = failure ? failures + 1 : 0;
    onProblem(failure ?? null);
    // Without a token there is nothing to try, and signing in sends again.
    if (failure && failure.kind !== 'signedOut' && !signal.aborted) {
      cancelRetry = later(retryDelayMs(failures, failure, random), send);
    }
  });

  /**
   * Records go beside a photo in flight, which is dropped only if they are slow or fail. Dropping
   * it frees little: a closed socket still sends its buffer, and the photo then starts again.
   */
  const cutIn = (photo) => {
    const drop = () => photo.abort();
    const cancelDrop = later(RECORD_PATIENCE_MS, drop);
    sendRecords().catch(drop).finally(cancelDrop);
  };

  const send = () => {
    if (upload && !upload.signal.aborted && shouldGiveWay()) cutIn(upload);
    lastPass = pass();
  };

  signal.addEventListener('abort', () => {
    cancelRetry?.();
    upload?.abort();
  });
  return { send, whenIdle: () => lastPass };
};
