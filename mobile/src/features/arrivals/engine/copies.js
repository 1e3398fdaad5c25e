import { DAY, LIMITS, MINUTE } from '@pigeon-race/rules';
import { ApiError } from '../../../api/ApiError.js';
import { oneAtATime } from '../../../utils/turns.js';
import { isDelivered, isPhotoSettled, isWitnessed, timeOf, withRecords } from './capture.js';

const KEPT_MS = 14 * DAY;
const COMPARE_EVERY_MS = 10 * MINUTE;

export const ENOUGH_BYTES = 100 * 1024 * 1024;

/** This user's arrivals in that race, by id, as the server has them now. */
export const arrivalsHeld = async ({ api, userId }, raceId) => {
  const held = new Map();
  for (let offset = 0, total = 1; offset < total; offset += LIMITS.pageSize) {
    const params = { raceId, offset, limit: LIMITS.pageSize };
    const page = await api.get('/me/arrivals', { params, asUser: userId });
    if (!Array.isArray(page?.items)) throw new ApiError('offline');
    page.items.forEach((arrival) => held.set(arrival.id, arrival));
    ({ total } = page);
  }
  return held;
};

/** A credit, or any report that the server has, may be newer than what this phone said. */
const lacksReport = ({ birdId, reported }, arrival = { birdId }) =>
  Boolean(reported) && reported.id !== birdId && arrival.birdId === birdId && !arrival.claimedBird;

/** Gives the change that has the outbox send what the server lacks, or null if it lacks nothing. */
const resending = (capture, held) => {
  const sent = capture.records.filter((record) => record.sent).map(({ arrivalId }) => arrivalId);
  const lost = sent.filter((id) => !held.has(id));
  const lacksPhoto = capture.photoSent && sent.some((id) => !isPhotoSettled(held.get(id)));
  const untold = lacksReport(capture, held.get(sent[0]));
  if (lost.length === 0 && !lacksPhoto && !untold) return null;
  return (it) => ({
    ...withRecords(it, ({ arrivalId }) => lost.includes(arrivalId) && { sent: false }),
    photoSent: it.photoSent && !lacksPhoto,
    changeTo: it.changeTo ?? (untold ? it.reported : null),
  });
};

/**
 * What has been sent stays on the phone, in case the server is restored from a backup. `compare`
 * has whatever the server lacks sent again, and goes on by itself. `makeRoom` deletes the oldest
 * copies while storage is low. Neither rejects.
 */
export const createCopies = (context, { onLost }) => {
  const { clock, disk, files, later, registrar, signal } = context;
  let cancelTimer = null;

  const isOld = (capture) =>
    isDelivered(capture) && clock.now() - (capture.acknowledgedAt ?? timeOf(capture)) > KEPT_MS;

  // A copy expires only just after the server has shown that it has the original.
  const compareRace = async (raceId) => {
    const captures = disk.list().filter((it) => it.raceId === raceId && isWitnessed(it));
    const held = await arrivalsHeld(context, raceId);
    let anyLost = false;
    for (const capture of captures) {
      const resend = resending(capture, held);
      if (resend) {
        anyLost = true;
        // Its key may be lost too.
        registrar.forget();
        await disk.note(capture.id, resend);
      } else if (isOld(capture)) await disk.remove(capture.id);
    }
    if (anyLost) onLost();
  };

  const compare = oneAtATime(async () => {
    cancelTimer?.();
    const witnessed = signal.aborted ? [] : disk.list().filter(isWitnessed);
    for (const raceId of new Set(witnessed.map((capture) => capture.raceId))) {
      await compareRace(raceId).catch(() => {});
    }
    if (!signal.aborted) cancelTimer = later(COMPARE_EVERY_MS, compare);
  });

  const removeWhileLow = oneAtATime(async () => {
    for (const { id } of disk.list().filter(isDelivered)) {
      if ((await files.freeBytes()) >= ENOUGH_BYTES) return;
      if (isDelivered(disk.find(id) ?? {})) await disk.remove(id);
    }
  });

  signal.addEventListener('abort', () => cancelTimer?.());
  return { compare, makeRoom: () => removeWhileLow().catch(() => {}) };
};
