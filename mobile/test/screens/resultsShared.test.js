import { parse } from 'csv-parse/sync';
import { raceDay } from '../../../server/test/support/arrivals';
import { PLACES_SHARED } from '../../src/features/documents/resultsText';
import { at, ok, phone, press, screen, see, server } from '../support';
import { share } from '../support/documents';
import { followLink, openRaceScreenAs } from '../support/review';

const TAMIL = 'மாதிரி செந்தில்குமரன்';

const placeOwner = async (day, profile, time) => {
  const rival = await day.rival();
  const { displayName, loftName, loft } = rival;
  await ok(rival.put('/me', { displayName, loftName, loft, ...profile }));
  return day.place(rival.entry, time, { from: rival.phone });
};

test('a member shares a race in the air as text, which says that it is provisional', async () => {
  const day = await raceDay(server, { categories: [{}, { name: 'Young', colour: '#2ED573' }] });
  const first = await placeOwner(day, { displayName: TAMIL }, '08:20');
  const level = await day.place(await day.enter(), '08:20');
  await day.arrive(await day.enter(), '08:30');
  await openRaceScreenAs(day.fancier, day.race, 'results');
  await press('Share as text');
  const { message } = await share();

  expect(message).toMatch(
    /^Sample Club: Sample Race\nProvisional: the race has not closed; 1 arrival undecided\.\n\nOld birds\n/,
  );
  expect(message).toMatch(`\n1) ${first.ring} · ${TAMIL} · 1250.000 m/min · `);
  expect(message).toMatch(`\n1) ${level.ring} · Sample Fancier · 1250.000 m/min · `);
  expect(message).toMatch(/\n\nYoung\n.*0 placed\nNo bird has a position/);
  expect(message).toMatch(/\nMade .* Times are in /);
  expect(message).not.toMatch('Race closed');

  await followLink(day.race, 'csv');
  await see("Only the club's admins can export this race.");
});

test('a long result is shared as its first places and a count of the rest', async () => {
  const day = await raceDay(server);
  for (let bird = 0; bird < PLACES_SHARED + 2; bird += 1) {
    await day.place(await day.enter(), `08:${20 + bird}`);
  }
  await openRaceScreenAs(day.fancier, day.race, 'text');
  const { message } = await share();
  expect(message.match(/^\d+\) /gm)).toHaveLength(PLACES_SHARED);
  expect(message).toMatch('\nAnd 2 more, in the app.\n');
});

test('closing the share sheet is no error', async () => {
  const day = await raceDay(server);
  await openRaceScreenAs(day.fancier, day.race, 'text');
  phone.pickerCancels = true;
  await press('Share');
  expect(phone.shared).toEqual([]);
  expect(screen.queryByText(/could not be shared/)).toBeNull();
});

test('the CSV is marked as UTF-8, keeps names whole, and holds no formula', async () => {
  const day = await raceDay(server, { name: '=Sample Race' });
  const plain = [TAMIL, 'Sample, "Fancier"'];
  const formulas = ['=1+1', '+91 Sample', '-Sample', '@Sample'];
  const arrivals = [];
  for (const [index, displayName] of [...plain, ...formulas].entries()) {
    arrivals.push(await placeOwner(day, { displayName, loftName: '=1\n+1' }, `08:2${index}`));
  }
  await day.control('close', '12:00');
  await openRaceScreenAs(day.admin, day.race, 'results');
  await press('Export CSV');
  await see('6 positions, ready to share');
  const { name, type, bytes } = await share();

  expect(name).toMatch(/^Results 2027-03-0\d =Sample Race\.csv$/);
  expect(type).toBe('text/csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = parse(bytes, { bom: true, columns: true, to: 6 });
  expect(rows.map(({ Owner }) => Owner)).toEqual([...plain, ...formulas.map((it) => `'${it}`)]);
  expect(rows[0]).toMatchObject({
    Category: 'Old birds',
    Position: '1',
    Ring: arrivals[0].ring,
    'Distance (m)': '100000',
    'Flight (s)': '4800',
    'Velocity (m/min)': '1250.000',
    Points: '10',
  });
  expect(Date.parse(rows[0].Clocked)).toBe(at('08:20'));
  const cells = parse(bytes, { bom: true, relax_column_count: true }).flat();
  expect(cells).toContain("'=Sample Race");
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});
