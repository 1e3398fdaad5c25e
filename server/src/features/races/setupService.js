import { randomUUID } from 'node:crypto';
import { LIMITS } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { countOf } from '../../http/paging.js';
import { createOnce } from '../edits.js';
import * as races from './queries.js';
import { describeRace, lockRace } from './service.js';

export const inTimeOrder = (spans) =>
  spans.map(({ from, to }) => ({ from, to })).sort((a, b) => a.from - b.from);

/** What the race form sets, but for the categories. What a request leaves out stays as it is. */
export const setupColumns = ({ name, liberation, startAt, endAt, nights, reportWithinMin }) => ({
  ...{ name, liberation, startAt, endAt },
  ...(nights && { nights: inTimeOrder(nights) }),
  ...(reportWithinMin && { reportWithinMin }),
});

export const createRace = ({ db, clock }, { clubId, role }, body) =>
  db.write(async (trx) => {
    found(await lockRow(trx, 'clubs', clubId), 'club');
    const raceId = await createOnce(
      trx,
      { table: 'races', owner: { clubId }, body },
      async (id) => {
        if ((await countOf(races.unflownRaces(trx, clubId, clock.now()))) >= LIMITS.racesAhead) {
          throw conflict(
            `A club can have ${LIMITS.racesAhead} drafts and races still to fly, at most.`,
          );
        }
        await races.insertRace(trx, { ...setupColumns(body), id, clubId });
        const withIds = body.categories.map((category) => ({ ...category, id: randomUUID() }));
        await races.replaceCategories(trx, id, withIds);
      },
    );
    return describeRace({ db: trx, clock }, { raceId, role });
  });

export const deleteDraft = ({ db }, raceId) =>
  db.write(async (trx) => {
    const race = await lockRace(trx, raceId);
    if (race.publishedAt !== null) throw conflict('Only a draft can be deleted.');
    await races.deleteRace(trx, raceId);
  });
