import assert from 'node:assert/strict';
import { auditRace } from '../../src/features/audit/service.js';
import { clientOf, ok } from './api.js';
import { newPhoto, reviewer } from './arrivals.js';
import { clockEntry, seedClub, seedLiveRace, withData } from './crowd.js';
import { startCommand } from './command.js';

const PHONES = 12;
const PHOTO_BYTES = 40_000;

/** A live race in the data of `settings`, and `acknowledged`, to collect what a server promised. */
export const prepareLoad = (settings, birds) =>
  withData(settings, async (context) => {
    const club = await seedClub(context, PHONES);
    return { club, race: await seedLiveRace(context, club, birds), acknowledged: new Map() };
  });

/** Sends an entry's record, then its photo, then approves it. Gives the first reply that is not 200. */
export const sendAndApprove = async (server, { club, acknowledged }, entry) => {
  const [owner, admin] = [entry.owner, club.admin].map(({ token }) => clientOf(server, token));
  entry.photo ??= newPhoto(PHOTO_BYTES);
  entry.signed ??= clockEntry(entry, { photo: entry.photo });
  const { id, record, signature } = entry.signed;
  const decide = (version) => admin.post(`/arrivals/${id}/approval`, { version });
  const steps = [
    () => owner.post('/arrivals', { record, signature }),
    () => owner.put(`/arrivals/${id}/photo`, entry.photo),
    // A version that is out of date is answered with the card, which saves reading the queue.
    async () => {
      const reply = await decide(0);
      return reply.status === 409 ? decide(reply.body.error.current.version) : reply;
    },
  ];
  for (const step of steps) {
    const reply = await step();
    if (reply.status !== 200) return reply;
    acknowledged.set(id, reply.body);
  }
  return null;
};

/** Kills a busy server once it has acknowledged `count` more arrivals. */
export const killUnderLoad = async (settings, load, count) => {
  const server = await startCommand('serve', settings);
  const goal = load.acknowledged.size + count;
  let killed = false;
  const phone = async () => {
    while (load.acknowledged.size < goal) {
      assert.equal(await sendAndApprove(server, load, load.race.entries.shift()), null);
    }
  };
  const phones = Array.from({ length: PHONES }, () =>
    phone().catch((error) => assert.ok(killed, error)),
  );
  await Promise.race(phones).finally(() => {
    killed = true;
    return server.stop('SIGKILL');
  });
  await Promise.all(phones);
};

/** A server started on `settings` has every record, photo and approval that was acknowledged. */
export const assertNothingLost = async (settings, { club, race, acknowledged }) => {
  const server = await startCommand('serve', settings);
  try {
    const admin = clientOf(server, club.admin.token);
    const { cards } = reviewer(admin, race);
    const stored = new Map([...(await cards()), ...(await cards('decided'))].map((c) => [c.id, c]));
    for (const { id, photoKey, status } of acknowledged.values()) {
      assert.ok(stored.has(id), `The record of ${id} was lost`);
      if (photoKey) await ok(admin.get(`/arrivals/${id}/photo`));
      if (status === 'approved') assert.equal(stored.get(id).status, status);
    }
  } finally {
    await server.stop();
  }
  const { differences } = await withData(settings, (context) => auditRace(context, race.id));
  assert.deepEqual(differences, []);
};
