import { timeOf } from './engine/capture';

const unsentRow = (capture) => {
  if (capture.unreadable) return [{ id: capture.id, entryIds: [], ntpTime: Infinity, capture }];
  const records = capture.records.filter(({ sent }) => !sent);
  return records.length === 0 ? [] : [{ ...localRow(capture, records), id: capture.id }];
};

const localRow = (capture, records) => ({
  raceId: capture.raceId,
  raceName: capture.raceName,
  ring: capture.ring,
  categoryName: records.map(({ categoryName }) => categoryName).join(', '),
  entryIds: records.map(({ entryId }) => entryId),
  ntpTime: timeOf(capture),
  refusal: records.find(({ refusal }) => refusal)?.refusal,
  capture,
});

const sentRow = (arrival) => {
  const { id, raceId, raceName, ring, categoryName, entryId, ntpTime } = arrival;
  return { id, raceId, raceName, ring, categoryName, entryIds: [entryId], ntpTime, arrival };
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
      const arrival = rows.get(id)?.arrival ?? ACKNOWLEDGED;
      if (record.sent) rows.set(id, { ...localRow(capture, [record]), id, arrival });
      else rows.delete(id);
    }
  }
  return [...captures.flatMap(unsentRow), ...rows.values()].sort(
    (a, b) => Boolean(b.capture) - Boolean(a.capture) || b.ntpTime - a.ntpTime,
  );
};

/** Each bird with its first time, or null if it has none that stands. Unclocked birds come first. */
export const birdsToClock = (birds, rows) => {
  const times = new Map(
    rows
      .filter(({ arrival }) => arrival?.status !== 'rejected')
      .sort((a, b) => b.ntpTime - a.ntpTime)
      .flatMap(({ entryIds, ntpTime }) => entryIds.map((id) => [id, ntpTime])),
  );
  const timeOfBird = ({ entries }) => times.get(entries.find(({ id }) => times.has(id))?.id);
  return birds
    .map((bird) => ({ ...bird, clockedAt: timeOfBird(bird) ?? null }))
    .sort((a, b) => (a.clockedAt ?? 0) - (b.clockedAt ?? 0));
};
