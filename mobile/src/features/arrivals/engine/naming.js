// A bird is { id, ring, loft, entries: [{ id, categoryName }] }.
import { v4 as uuid } from 'uuid';
import { isWitnessed } from './capture.js';

/** The records keep their ids, so the server can never take one shot for two birds. */
export const named = (capture, { id, ring, loft, entries }) => ({
  ...capture,
  birdId: id,
  ring,
  loft,
  key: null,
  changeTo: null,
  reported: null,
  records: entries.map(({ id: entryId, categoryName }, index) => ({
    arrivalId: capture.records[index]?.arrivalId ?? uuid(),
    entryId,
    categoryName,
    seq: capture.firstSeq + index,
    record: null,
    signature: null,
    sent: false,
    refusal: null,
  })),
});

/** The bird that the fancier last said it was. */
export const birdOf = ({ changeTo, birdId, ring, loft, records }) =>
  changeTo ?? {
    id: birdId,
    ring,
    loft,
    entries: records.map(({ entryId, categoryName }) => ({ id: entryId, categoryName })),
  };

/**
 * A send that failed may still have arrived, so once a record could have left, the change is only
 * noted here. The outbox settles it with the server.
 */
export const withBird = (capture, bird) => {
  if (!capture.submitted || !capture.key) return named(capture, bird);
  const isUndone = bird.id === capture.birdId && !isWitnessed(capture);
  return { ...capture, changeTo: isUndone ? null : birdOf(named(capture, bird)) };
};

/** Makes the noted change, and keeps what it replaces in case that is still on its way. */
export const changed = (capture) => {
  const { birdId, ring, loft, key, records, changeTo } = capture;
  if (!changeTo) return capture;
  return { ...named(capture, changeTo), before: { birdId, ring, loft, key, records } };
};

/** The first bird reached the server after all, so the change is back to being only noted. */
export const unchanged = (capture) => ({
  ...capture,
  ...capture.before,
  changeTo: birdOf(capture),
  before: null,
});
