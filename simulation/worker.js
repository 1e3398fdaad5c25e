// Plays each seed that its parent sends, and answers with the outcome. Its one argument, if any,
// names a breakage.
import { register } from 'node:module';

const SEEDS_PER_SERVER = 100;

const [, , breakage] = process.argv;
if (breakage) register('./breakages.js', import.meta.url, { data: breakage });
const { startStandIn } = await import('../server/test/support/standIn.js');
const { playRaceDay } = await import('./raceDay.js');

let standIn = await startStandIn();
let played = 0;

process.on('message', async (seed) => {
  const outcome = await playRaceDay(standIn, seed);
  played += 1;
  // The database is in memory, and would grow without end.
  if (played % SEEDS_PER_SERVER === 0) {
    await standIn.close();
    standIn = await startStandIn();
  }
  process.send(outcome);
});
process.once('disconnect', () => standIn.close());
process.send('ready');
