import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { parse } from 'csv-parse/sync';
import { formatCount, HOUR, MINUTE, SECOND } from '#rules';
import { groupBy } from '../../src/features/groupBy.js';
import { auditRace } from '../../src/features/audit/service.js';
import { inBatches } from '../../src/features/inBatches.js';
import { addBird, createClub, enrol, joinClub, ok, openRace, signUp } from '../support/api.js';
import {
  allPages,
  flagNames,
  newPhone,
  northOf,
  resultsPath,
  reviewer,
} from '../support/arrivals.js';
import { startStandIn } from '../support/standIn.js';

const LIBERATION = { lat: 47, lng: 2.4 };

const readNight = (text) => {
  const [from, to] = text.split('/').map(Date.parse);
  return { from, to };
};

program
  .description('Replays a published result through the API, and compares the two.')
  .argument(
    '<csv>',
    'columns: release_time, arrival_time, distance_m, published_velocity_mpm, published_position',
  )
  .option('--same-positions <count>', 'how many positions must equal the published ones', Number)
  .option('--first-difference <position>', 'the published position that differs first', Number)
  .option('--night <from/to>', 'hours of darkness, as two ISO times', readNight)
  .option(
    '--flight-tolerance-s <seconds>',
    'for a sheet with rounded times: compare flying times',
    Number,
  )
  .option('--most-places-off <count>', 'how far a position may be from the published one', Number)
  .option('--in-the-dark <count>', 'how many birds must be flagged "in the dark"', Number)
  .parse();

const { night, flightToleranceS, ...expected } = program.opts();

const readSheet = async (file) =>
  parse(await readFile(file), { columns: true, bom: true }).map((row) => ({
    startAt: Date.parse(row.release_time),
    ntpTime: Date.parse(row.arrival_time),
    distanceM: Number(row.distance_m),
    velocityMpm: Number(row.published_velocity_mpm),
    position: Number(row.published_position),
  }));

/** A sheet has no lofts, so each distance becomes one, due south of the liberation point. */
const enrolLoft = async (server, { admin, club, race }, [distanceM, birds]) => {
  const loft = northOf(LIBERATION, -distanceM);
  const owner = await joinClub(admin, club, await signUp(server, { loft }));
  const phone = await newPhone(owner);
  const birthYear = new Date(race.startAt).getFullYear() - 1;
  const added = await Promise.all(birds.map(() => addBird(owner, { birthYear })));
  const { items: entries } = await ok(enrol(owner, race, added));
  return birds
    .toSorted((a, b) => a.ntpTime - b.ntpTime)
    .map((bird, index) => ({ bird, phone, capture: phone.clock(entries[index], bird.ntpTime) }));
};

/** Gives each row of the results with the bird as it was `published`. */
const replay = async (server, sheet) => {
  const { startAt } = sheet[0];
  const endAt = Math.max(...sheet.map(({ ntpTime }) => ntpTime));
  server.set({ fixedTime: startAt - HOUR });
  const admin = await signUp(server);
  const club = await createClub(admin);
  const race = await openRace(admin, club, {
    liberation: LIBERATION,
    startAt,
    endAt,
    nights: night && [night],
  });
  const lofts = [...groupBy(sheet, ({ distanceM }) => distanceM)];
  const clocked = await inBatches(lofts, (it) => enrolLoft(server, { admin, club, race }, it));

  server.set({ fixedTime: endAt + HOUR });
  await inBatches(clocked, async (outbox) => {
    for (const { phone, capture } of outbox) await phone.send(capture);
  });
  const review = reviewer(admin, race);
  await inBatches(await review.cards(), (card) => ok(review.approve(card)));
  assert.deepEqual((await auditRace(server.context, race.id)).differences, []);

  const published = new Map(clocked.flat().map(({ capture, bird }) => [capture.id, bird]));
  const rows = await allPages(admin, resultsPath(race));
  return rows.map((row) => ({ ...row, published: published.get(row.id) }));
};

const sheet = await readSheet(program.args[0]);
const server = await startStandIn();
const rows = await replay(server, sheet).finally(server.close);

// In whole ten-thousandths, so that a gap of exactly 0.0005 is not lost to floating point.
const gapOf = (row) => Math.round(Math.abs(row.velocityMpm - row.published.velocityMpm) * 10_000);
const flightGapMs = ({ flight, published }) =>
  Math.abs(flight.flightMs - (published.distanceM / published.velocityMpm) * MINUTE);
const [measure, isClose] = flightToleranceS
  ? [
      `Flying times within ${flightToleranceS} s`,
      (row) => flightGapMs(row) <= flightToleranceS * SECOND,
    ]
  : ['Velocities within 0.0005 m/min', (row) => gapOf(row) <= 5];
const close = rows.filter(isClose);
const moved = rows.filter((row) => row.position !== row.published.position);
const byVelocity = groupBy(rows, ({ velocityMpm }) => velocityMpm);
const untied = moved.filter(({ velocityMpm }) => byVelocity.get(velocityMpm).length === 1);
const flags = rows.flatMap(flagNames);
const found = {
  samePositions: rows.length - moved.length,
  firstDifference: Math.min(...moved.map(({ published }) => published.position)),
  mostPlacesOff: Math.max(
    0,
    ...moved.map((row) => Math.abs(row.position - row.published.position)),
  ),
  inTheDark: flags.filter((name) => name === 'in the dark').length,
};

const share = (count) => `${formatCount(count)} of ${formatCount(sheet.length)}`;
console.log(`${measure} of the published one: ${share(close.length)}`);
console.log(`Positions equal to the published one: ${share(found.samePositions)}`);
if (moved.length > 0) {
  console.log(`Of the others, tied at 3 decimals: ${moved.length - untied.length}`);
  console.log(`First position that differs: ${formatCount(found.firstDifference)}`);
  console.log(`Most places off: ${found.mostPlacesOff}`);
}
if (night) console.log(`In the dark: ${found.inTheDark}`);

assert.equal(close.length, sheet.length, 'Every flight must match');
if (!flightToleranceS)
  assert.deepEqual(untied, [], 'Only birds that tie at 3 decimals may change places');
assert.deepEqual(
  flags.filter((name) => name !== 'in the dark'),
  [],
  'No honest arrival may have any other flag',
);
assert.deepEqual(found, { ...found, ...expected });
