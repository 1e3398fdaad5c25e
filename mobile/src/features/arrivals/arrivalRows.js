import { shortRings } from '@pigeon-race/rules';
import { isChanging, isPreview, isUnnamed, timeOf } from './engine/capture';
import { birdOf } from './engine/naming';

const localRow = (capture, { id: birdId, ring, entries }) => ({
  id: capture.id,
  raceId: capture.raceId,
  raceName: capture.raceName,
  birdId,
  ring,
  categoryName: entries.map(({ categoryName }) => categoryName).join(', '),
  entryIds: entries.map(({ id }) => id),
  ntpTime: timeOf(capture),
  capture,
});

const rowOfRecords = (capture, records) => ({
  ...localRow(capture, birdOf({ ...capture, changeTo: null, records })),
  refusal: records.find(({ refusal }) => refusal)?.refusal,
});

const unsentRow = (capture) => {
  if (capture.unreadable) return [{ id: capture.id, entryIds: [], ntpTime: Infinity, capture }];
  if (isUnnamed(capture) || isChanging(capture)) return [localRow(capture, birdOf(capture))];
  const records = capture.records.filter(({ sent }) => !sent);
  return records.length === 0 ? [] : [rowOfRecords(capture, records)];
};

const sentRow = (arrival) => {
  const { id, raceId, raceName, birdId, ring, categoryName, entryId, ntpTime } = arrival;
  return {
    id,
    raceId,
    raceName,
    birdId,
    ring,
    categoryName,
    entryIds: [entryId],
    ntpTime,
    arrival,
  };
};

// Stands in for the server's own words until a list has loaded, should the cache have been lost.
const ACKNOWLEDGED = { status: 'uploaded', flags: [] };

/**
 * What is on this phone and what the server holds, as one list: the phone's first, then the latest.
 * A row has a `capture` while any of it is on the phone, and an `arrival` once the server has it.
 */
export const arrivalRows = ({ captures, receipts, listed = { items: [], total: 0 } }) => {
  const listedFrom = listed.items.length < listed.total ? listed.items.at(-1).ntpTime : -Infinity;
  const known = [...receipts.filter(({ ntpTime }) => ntpTime >= listedFrom), ...listed.items];
  const rows = new Map(known.map((arrival) => [arrival.id, sentRow(arrival)]));

  for (const capture of captures) {
    for (const record of capture.records) {
      const id = record.arrivalId;
      // The server's word comes first, since an admin may have credited it to another bird.
      const row = rows.get(id) ?? { ...rowOfRecords(capture, [record]), id, arrival: ACKNOWLEDGED };
      if (record.sent) rows.set(id, { ...row, capture });
      else rows.delete(id);
    }
  }
  return [...captures.flatMap(unsentRow), ...rows.values()].sort(
    (a, b) => Boolean(b.capture) - Boolean(a.capture) || b.ntpTime - a.ntpTime,
  );
};

/** In the order of their rings, which clocking never changes, and each with its tile's `label`. */
export const labelled = (birds) => {
  const padded = ({ ring }) => ring.replace(/\d+/g, (digits) => digits.padStart(20, '0'));
  const labels = shortRings(birds.map(({ ring }) => ring));
  return birds
    .map((bird, index) => ({ ...bird, label: labels[index], order: padded(bird) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
};

const firstTimes = (rows) => {
  const latestFirst = [...rows].sort((a, b) => b.ntpTime - a.ntpTime);
  const times = new Map(latestFirst.flatMap((row) => row.entryIds.map((id) => [id, row.ntpTime])));
  return ({ entries }) => times.get(entries.find(({ id }) => times.has(id))?.id) ?? null;
};

/**
 * Each bird with its first time, or null, of three kinds: `clockedAt` stands, `triedAt` was
 * submitted but may have been rejected, and `shotAt` is not submitted yet.
 */
export const birdsToClock = (birds, rows) => {
  const isShot = ({ capture }) => capture && isPreview(capture);
  const tries = rows.filter((row) => !isShot(row));
  const clockedAt = firstTimes(tries.filter(({ arrival }) => arrival?.status !== 'rejected'));
  const [triedAt, shotAt] = [firstTimes(tries), firstTimes(rows.filter(isShot))];
  return birds.map((bird) => ({
    ...bird,
    clockedAt: clockedAt(bird),
    triedAt: triedAt(bird),
    shotAt: shotAt(bird),
  }));
};
