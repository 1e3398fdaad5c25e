import { openDatabase } from '../../src/db/index.js';
import { newFolder, removeFolder } from './scratch.js';
import { startStandIn } from './standIn.js';

// Fork this, with startStandIn's options as JSON in its one argument if it needs any. Its first
// message is { url }. Send it { id, set: switches } or { id, reset: true }, and it answers { id }
// once that holds, or { id, error }. { id, backUp: true } copies its SQLite database, and
// { id, restore: true } starts it again from that copy, with no photos and its switches off.
// It ends when its parent disconnects or exits.

const options = JSON.parse(process.argv[2] ?? '{}');
let starting = startStandIn(options);
let backup = null;
const folders = [];

const stop = async () => {
  await (await starting).close();
  await Promise.all(folders.map(removeFolder));
  process.exit();
};
process.once('disconnect', stop).once('SIGTERM', stop);

const backUp = async ({ context }) => {
  folders.push(await newFolder());
  backup = await context.db.copyInto(folders.at(-1));
};

const restore = async ({ url, close }) => {
  await close();
  const db = await openDatabase({ file: backup });
  return startStandIn({ ...options, db, port: Number(new URL(url).port) });
};

const { url } = await starting;
process.on('message', async ({ id, set = {}, ...asked }) => {
  try {
    if (asked.restore) starting = starting.then(restore);
    const standIn = await starting;
    if (asked.backUp) await backUp(standIn);
    if (asked.reset) standIn.reset();
    standIn.set(set);
    process.send({ id });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
if (process.connected) process.send({ url });
