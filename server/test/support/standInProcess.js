import { startStandIn } from './standIn.js';

// Fork this, with startStandIn's options as JSON in its one argument if it needs any. Its first
// message is { url }. Send it { id, set: switches } or { id, reset: true }, and it answers { id }
// once that holds, or { id, error }. It ends when its parent disconnects or exits.

const starting = startStandIn(JSON.parse(process.argv[2] ?? '{}'));

const stop = async () => {
  await (await starting).close();
  process.exit();
};
process.once('disconnect', stop).once('SIGTERM', stop);

const standIn = await starting;
process.on('message', ({ id, set = {}, reset = false }) => {
  try {
    if (reset) standIn.reset();
    standIn.set(set);
    process.send({ id });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
if (process.connected) process.send({ url: standIn.url });
