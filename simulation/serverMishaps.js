import { readFile, rm } from 'node:fs/promises';
import { HOUR, MINUTE, SECOND } from '#rules';
import { openDatabase } from '../server/src/db/index.js';
import { recordClockStep } from '../server/src/features/races/clockSteps.js';
import { at } from '../server/test/support/api.js';

/** The server's clock goes wrong unseen, and is stepped when NTP answers again. */
const loseTheTime = async (world) => {
  const { time, random, clock, context, diary } = world;
  await time.sleepUntil(random.between(at('06:30'), at('08:45')));
  const since = time.now() - random.between(0, 5 * MINUTE);
  const errorMs = random.pick([-1, 1]) * random.span(3 * SECOND, 10 * MINUTE);
  clock.astray = { from: time.now(), errorMs };

  await time.sleep(random.span(MINUTE, 2 * HOUR));
  await time.standStill(() => {
    const byMs = time.now() - clock.now();
    clock.astray = null;
    diary.note('clock step', { byMs, since });
    return recordClockStep(context.db, { at: time.now(), byMs, since });
  });
  world.count('server: clock stepped');
};

const backUp = async ({ context, diary }) => {
  const file = await context.db.copyInto(context.dataDir);
  const bytes = await readFile(file);
  await rm(file);
  return { bytes, events: diary.events.length };
};

/** The server's caches belong to its open database, so they go as they would at a restart. */
const restore = async ({ context, diary }, backup) => {
  await context.db.destroy();
  // SQLite opens a file's bytes as a database in memory.
  context.db = await openDatabase({ file: backup.bytes });
  diary.forgetAfter(backup.events);
  const kept = new Set(diary.of('photo').map(({ sha256 }) => sha256));
  for (const { kind, sha256 } of diary.forgotten) {
    if (kind === 'photo' && !kept.has(sha256))
      await rm(context.photos.pathOf(sha256), { force: true });
  }
};

const goBackToBackup = async (world) => {
  const { time, random, diary } = world;
  await time.sleepUntil(random.between(at('07:00'), at('08:45')));
  const backup = await time.standStill(() => backUp(world));
  await time.sleep(random.between(MINUTE, 90 * MINUTE));
  world.serverIsDown = true;
  await time.sleep(random.span(MINUTE, 10 * MINUTE));
  await time.standStill(() => restore(world, backup));
  world.serverIsDown = false;
  world.count('server: restored');
  for (const { kind, refused } of diary.forgotten) {
    if (kind !== 'call' && !refused) world.count(`restore forgot: ${kind}`);
  }
};

/** In this order, since a backup from before a step takes the only trace of that step with it. */
export const troubleServer = async (world) => {
  if (world.random.chance(0.25)) await loseTheTime(world);
  if (world.random.chance(0.25)) await goBackToBackup(world);
};
