import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { at, enterBird, ok, openRace, refused } from './support/api.js';
import { flagNames, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();
const day = await raceDay(server);

const honestCapture = async () => {
  const entry = await day.enter();
  await day.setTime('08:20');
  return day.phone.clock(entry, at('08:20'));
};

const SIGNED_FIELDS = JSON.parse((await honestCapture()).record);

const assertNotClean = ({ status, body }) => {
  if (status === 200) assert.ok(flagNames(body).includes('bad signature'));
  else assert.ok([400, 403, 404].includes(status), `Got ${status}`);
};

const pathsIn = (value, path = []) =>
  typeof value === 'object'
    ? Object.keys(value).flatMap((name) => pathsIn(value[name], [...path, name]))
    : [path];

/** Changes that mostly keep the field well formed, so that they reach the signature check. */
const nudged = (value, step) => {
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'number') return value + (Number.isInteger(value) ? step : step / 1e9);
  if (value === 'android') return 'ios';
  const place = Math.abs(step) % value.length;
  return value.slice(0, place) + (value[place] === '0' ? '1' : '0') + value.slice(place + 1);
};

const steps = fc.integer({ min: -600_000, max: 600_000 }).filter(Boolean);
const seeded = (numRuns) => ({ seed: 1, numRuns, endOnFailure: true });

test('the capture that the others alter is clean as it stands', async () => {
  assert.deepEqual((await day.phone.send(await honestCapture())).flags, []);
});

for (const path of pathsIn(SIGNED_FIELDS)) {
  test(`a changed ${path.join('.')} is never accepted clean`, () =>
    fc.assert(
      fc.asyncProperty(steps, async (step) => {
        const capture = await honestCapture();
        const fields = JSON.parse(capture.record);
        const holder = path.slice(0, -1).reduce((inner, name) => inner[name], fields);
        holder[path.at(-1)] = nudged(holder[path.at(-1)], step);
        assertNotClean(await day.phone.sendRecord({ ...capture, record: JSON.stringify(fields) }));
      }),
      seeded(4),
    ));
}

test('a changed, cut or lengthened signature is never accepted clean', async () => {
  const changes = fc.oneof(
    steps.map((step) => (signature) => nudged(signature, step)),
    fc.nat(127).map((length) => (signature) => signature.slice(0, length)),
    fc.constantFrom('0', '00', 'zz').map((extra) => (signature) => signature + extra),
  );
  const property = fc.asyncProperty(changes, async (change) => {
    const { record, signature } = await honestCapture();
    assertNotClean(await day.phone.sendRecord({ record, signature: change(signature) }));
  });
  await fc.assert(property, seeded(25));
});

test('a photo with any byte changed never attaches', async () => {
  const capture = await honestCapture();
  await ok(day.phone.sendRecord(capture));
  const places = fc.nat(capture.photo.length - 1);
  const property = fc.asyncProperty(places, fc.integer({ min: 1, max: 255 }), async (at, bits) => {
    const photo = Buffer.from(capture.photo);
    photo[at] ^= bits;
    const { status } = await day.phone.sendPhoto({ ...capture, photo });
    assert.ok([400, 413, 415].includes(status), `Got ${status}`);
  });
  await fc.assert(property, seeded(100));
  assert.equal((await day.card(capture)).photoKey, null);
});

test("a record signed with another user's key is flagged", async () => {
  const other = await day.rival();
  const entry = await day.enter();
  const capture = other.phone.clock(entry, at('08:20'), { userId: day.fancier.id });
  await day.setTime('08:20');
  assert.deepEqual(flagNames(await ok(day.phone.sendRecord(capture))), ['bad signature']);
});

test('a record replayed onto another entry or race is flagged', async () => {
  const targets = [await day.enter()];
  targets.push(await enterBird(day.fancier, await openRace(day.admin, day.club)));
  const capture = await honestCapture();
  await day.phone.send(capture);
  for (const { id: entryId, raceId } of targets) {
    const moved = { ...JSON.parse(capture.record), entryId, raceId };
    await refused(day.phone.sendRecord({ ...capture, record: JSON.stringify(moved) }), 409);
    const record = JSON.stringify({ ...moved, arrivalId: randomUUID() });
    const flags = flagNames(await ok(day.phone.sendRecord({ ...capture, record })));
    assert.ok(flags.includes('bad signature') && flags.includes('reused photo'));
  }
});
