import { createHash, randomUUID } from 'node:crypto';
import { field } from '#rules';
import { conflict, Refusal } from '../http/errors.js';

const VERSION_CHARS = 16;

/** A body schema that may carry the version that its sender saw. */
export const editing = (schema) => schema.shape({ version: field.optionalText('version') });

/** A body schema that may carry the new record's id. */
export const creating = (schema) => editing(schema).shape({ id: field.optionalId('id') });

/**
 * Keeps an old form from overwriting a newer `thing`. `editableOf` picks the values that an edit
 * sets, always in one order, and reads them alike from a reply and from a request's body.
 */
export const versioning = (thing, editableOf) => {
  const versionOf = (record) =>
    createHash('sha256')
      .update(JSON.stringify(editableOf(record)))
      .digest('base64url')
      .slice(0, VERSION_CHARS);

  const withVersion = (record) => ({ ...record, version: versionOf(record) });

  /** Call it with the record locked. An edit that already stands is a retry, and passes. */
  const refuseIfStale = (stored, body) => {
    const current = withVersion(stored);
    if (!body.version || [body.version, versionOf(body)].includes(current.version)) return;
    const message = `This ${thing} has been changed since you opened it.`;
    throw new Refusal(409, 'stale', message, { current });
  };

  return { withVersion, refuseIfStale };
};

/**
 * Runs `insert(id)` unless an earlier try of this request did, and gives the id. `owner` is the
 * columns that make a row of `table` the caller's. Call it with that owner locked.
 */
export const createOnce = async (trx, { table, owner, body }, insert) => {
  // A body with a version is a stored record sent back to be copied, so its id is the original's.
  const id = (!body.version && body.id) || randomUUID();
  const earlier = await trx
    .selectFrom(table)
    .select(Object.keys(owner))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!earlier) await insert(id);
  else if (Object.entries(owner).some(([column, value]) => earlier[column] !== value)) {
    throw conflict('That id is taken. Send a new one.');
  }
  return id;
};
