import { InvalidArgumentError, Option, program } from 'commander';
import { BREAKAGES } from './breakages.js';
import { simulate } from './simulate.js';

const PROGRESS_EVERY = 500;

const wholeNumber = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1.');
  return Number(text);
};

const { count, seed, workers, ...options } = program
  .name('npm run simulate --')
  .description("Plays seeded race days: the app's capture, clock and outbox against the server.")
  .option('--count <n>', 'how many seeds, from 1', wholeNumber, 10_000)
  .option('--seed <n>', 'this seed alone', wholeNumber)
  .option('--workers <n>', 'how many processes', wholeNumber, 2)
  .addOption(new Option('--break <part>', 'with this part broken').choices(Object.keys(BREAKAGES)))
  .parse()
  .opts();

const { played, failures, counts } = await simulate({
  ...(seed ? { first: seed, count: 1 } : { count }),
  workers,
  breakage: options.break,
  onPlayed: (total) => {
    if (total.played % PROGRESS_EVERY > 0) return;
    console.error(`${total.played} played, ${total.failures.length} failed`);
  },
});

for (const name of Object.keys(counts).sort()) console.log(String(counts[name]).padStart(9), name);
for (const failure of failures)
  console.log(`\nSeed ${failure.seed}\n  ${failure.faults.join('\n  ')}`);
console.log(
  `\n${played} race days in ${Math.round(process.uptime())} s; ${failures.length} failed.`,
);
process.exitCode = failures.length > 0 ? 1 : 0;
