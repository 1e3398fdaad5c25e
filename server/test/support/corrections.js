import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { auditRace } from '../../src/features/audit/service.js';
import { at, ok } from './api.js';
import { raceDay } from './arrivals.js';

const reason = 'Sample reason';

/** What an admin does to put a race right, or at basketing. `query` may ask for a preview. */
export const corrector = ({ admin, race }, query = '') => {
  const path = `/races/${race.id}`;
  return {
    times: (times) => admin.put(`${path}/times${query}`, { ...race, reason, ...times }),
    liberation: (liberation) => admin.put(`${path}/liberation${query}`, { liberation, reason }),
    loft: (owner, loft) => admin.put(`${path}/lofts/${owner.id}${query}`, { loft, reason }),
    byHand: (entry, time, id = randomUUID()) =>
      admin.post(`/entries/${entry.id}/manual-arrival${query}`, {
        id,
        ntpTime: at(time),
        witness: 'Sample Witness',
        reason,
      }),
    credit: (arrival, { birdId }) =>
      admin.post(`/arrivals/${arrival.id}/credit${query}`, { birdId, reason }),
    cancel: () => admin.post(`${path}/cancellation`, { reason }),
    makeFinal: () => admin.post(`${path}/final`),
    reopen: () => admin.post(`${path}/reopening`, { reason }),
    basket: ({ birdId }, seal) => admin.put(`${path}/basketing/${birdId}`, { seal }),
    unbasket: ({ birdId }) => admin.delete(`${path}/basketing/${birdId}`),
  };
};

export const assertAuditsClean = async (server, race) =>
  assert.deepEqual((await auditRace(server.context, race.id)).differences, []);

/** The titles of a user's notices about races. */
export const raceNotices = async (user) =>
  (await ok(user.get('/me/decisions?after=0'))).items
    .filter(({ kind }) => kind === 'race')
    .map(({ title }) => title);

/** Each row of a result as [ring, velocity, ...flags]. */
export const rowsOf = ({ items }) =>
  items.map(({ ring, velocityMpm, flags }) => [
    ring,
    velocityMpm,
    ...flags.map(({ name }) => name),
  ]);

/** A race day with its admin's corrections as `fix` and `preview`. It must audit clean when the test ends. */
export const auditedDay = async (t, server, raceChanges) => {
  const day = await raceDay(server, raceChanges);
  t.after(() => assertAuditsClean(server, day.race));
  const path = `/races/${day.race.id}`;
  return {
    ...day,
    path,
    fix: corrector(day),
    preview: corrector(day, '?preview=true'),
    read: () => ok(day.fancier.get(path)),
  };
};
