import { randomUUID } from 'node:crypto';
import { distanceM, HOUR } from '#rules';
import { readConfig } from '../../src/config.js';
import { openContext } from '../../src/context.js';
import { createClub } from '../../src/features/clubs/service.js';
import { inBatches } from '../../src/features/inBatches.js';
import { registerKey } from '../../src/features/keys/service.js';
import { raceFacts } from '../../src/features/raceLog/facts.js';
import { appendLog } from '../../src/features/raceLog/queries.js';
import { findRace, insertRace, replaceCategories } from '../../src/features/races/queries.js';
import { createDevice } from '../../src/signing/device.js';
import { hashToken, newToken } from '../../src/tokens.js';
import { birdBody, categoryBody, LIBERATION } from './api.js';
import { northOf } from './arrivals.js';

// Fills a database for a real server, whose sign-up is slow on purpose and whose clock cannot be
// turned back for enrolment.

const ROWS_PER_INSERT = 1000;
const LADDER = Array.from({ length: 100 }, (_, place) => 100 - place);

/** Runs `work(context)` on the data that a server with these settings uses. */
export const withData = async (settings, work) => {
  const context = await openContext(
    readConfig({ ...settings, NTP_HOST: 'off', LOG_LEVEL: 'silent' }),
  );
  return work(context).finally(context.close);
};

const insertAll = (db, table, items, toRow) =>
  db.write(async (trx) => {
    for (let from = 0; from < items.length; from += ROWS_PER_INSERT) {
      const rows = items.slice(from, from + ROWS_PER_INSERT).map(toRow);
      await trx.insertInto(table).values(rows).execute();
    }
  });

const loftColumns = ({ loft }) => ({ loftLat: loft.lat, loftLng: loft.lng });

/** Gives { id, admin, fanciers }. Each person is signed in and has a registered `device`. */
export const seedClub = async (context, lofts) => {
  const { db, clock } = context;
  const createdAt = clock.now();
  const people = Array.from({ length: lofts + 1 }, (_, number) => {
    const [id, sessionId, token] = [randomUUID(), randomUUID(), newToken()];
    const loft = northOf(LIBERATION, 150_000 + ((number * 7919) % 50_000));
    return { id, number, sessionId, token, loft, device: createDevice({ userId: id }) };
  });
  await insertAll(db, 'users', people, (person) => ({
    ...{ id: person.id, email: `${person.id}@example.org`, passwordHash: '', createdAt },
    ...{ displayName: `Sample Fancier ${person.number}`, loftName: `Sample Loft ${person.number}` },
    ...loftColumns(person),
  }));
  await insertAll(db, 'sessions', people, ({ id, sessionId, token }) => ({
    ...{ id: sessionId, userId: id, tokenHash: hashToken(token), createdAt },
  }));
  await inBatches(people, ({ id: userId, sessionId, device }) =>
    registerKey(context, { userId, sessionId }, device.keyId, device.publicKey),
  );
  const [admin, ...fanciers] = people;
  const { id } = await createClub(context, admin.id, { name: 'Sample Club', region: 'Chennai' });
  await insertAll(db, 'memberships', fanciers, (fancier) => ({
    ...{ clubId: id, userId: fancier.id, role: 'member', status: 'active', requestedAt: createdAt },
  }));
  return { id, admin, fanciers };
};

/** A race that began three hours ago. Each entry has an `owner` and the `ntpTime` it is due. */
export const seedLiveRace = async ({ db, clock }, club, birds) => {
  const now = clock.now();
  const times = { startAt: now - 3 * HOUR, endAt: now + 12 * HOUR, publishedAt: now - 4 * HOUR };
  const race = { id: randomUUID(), clubId: club.id, name: 'Sample Race', ...times };
  const category = { ...categoryBody({ pointsLadder: LADDER }), id: randomUUID() };
  await db.write(async (trx) => {
    await insertRace(trx, { ...race, liberation: LIBERATION });
    await replaceCategories(trx, race.id, [category]);
    const line = { raceId: race.id, action: 'published', userId: club.admin.id, at: now };
    await appendLog(trx, { ...line, facts: raceFacts(await findRace(trx, race.id)) });
  });

  const entries = Array.from({ length: birds }, (_, index) => ({
    id: randomUUID(),
    raceId: race.id,
    owner: club.fanciers[index % club.fanciers.length],
    bird: birdBody({ id: randomUUID() }),
    ntpTime: now - HOUR + Math.floor((index * HOUR) / birds),
  }));
  await insertAll(db, 'birds', entries, ({ bird, owner }) => ({ ...bird, ownerId: owner.id }));
  await insertAll(db, 'entries', entries, ({ id, raceId, bird, owner }) => ({
    ...{ id, raceId, categoryId: category.id, birdId: bird.id, userId: owner.id },
    ...{ ring: bird.ring, colour: bird.colour, distanceM: distanceM(LIBERATION, owner.loft) },
    ...loftColumns(owner),
  }));
  return { ...race, categories: [category], entries };
};

/** The signed record of a seeded entry. `photo` is { photo } or { photoSha256 }. */
export const clockEntry = ({ id: entryId, raceId, owner, ntpTime }, photo) =>
  owner.device.clock({ raceId, entryId, ntpTime, position: owner.loft, ...photo });
