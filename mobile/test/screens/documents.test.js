import { PixelRatio, Platform } from 'react-native';
import { newPhone, northOf, raceDay } from '../../../server/test/support/arrivals';
import { at, LOFT, phone, press, screen, see, server } from '../support';
import { shareAndRead, watchCaptures } from '../support/documents';
import { followLink, openRaceScreenAs } from '../support/review';

const TWO_CATEGORIES = { categories: [{}, { name: 'Young birds', colour: '#2ED573' }] };

const closeAndOpen = async (day, name) => {
  await day.setTime('19:00');
  await openRaceScreenAs(day.admin, day.race, name);
};

const raceWithWinner = async (race) => {
  const day = await raceDay(server, race);
  await day.place(await day.enter(), '08:20');
  return day;
};

/** Runs `meddle` before each of the app's own requests for a page of that category's results. */
const beforeFetching = (category, meddle) => {
  const realFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, ...rest) => {
    if ((request.url ?? request).includes(`${category.id}/results`)) await meddle();
    return realFetch(request, ...rest);
  });
};

test('neither document is offered or made before the race closes', async () => {
  const day = await raceWithWinner();
  await openRaceScreenAs(day.admin, day.race, 'results');
  await see('1250.000');
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  await followLink(day.race, 'pdf');
  await see('This race can be exported once it has closed.');
  await day.control('close', '12:00');
  await press('Retry');
  expect((await shareAndRead()).text).toMatch('1250.000');
});

test('a member who is not an admin gets neither document', async () => {
  const day = await raceWithWinner();
  await day.setTime('19:00');
  await openRaceScreenAs(day.fancier, day.race, 'results');
  await see('1250.000');
  expect(screen.queryByRole('button', { name: 'Certificates' })).toBeNull();
  await followLink(day.race, 'certificates');
  await see("Only the club's admins can export this race.");
});

test('cached results are never exported: offline there is a message, and Retry', async () => {
  const day = await raceWithWinner();
  await closeAndOpen(day, 'results');
  await see('1250.000');
  phone.online = false;
  await press('Export PDF');
  await see('You are offline');
  phone.online = true;
  await press('Retry');
  await see('1 page · Sample Race');
});

test('progress shows while the server is slow, and a full disk is reported', async () => {
  const day = await raceWithWinner();
  await closeAndOpen(day, 'results');
  await see('1250.000');
  await server.set({ delayMs: 200 });
  phone.intercept = async (operation) => {
    if (operation === 'writeFile') throw new Error('No space left on device');
  };
  await press('Export PDF');
  await screen.findByRole('progressbar');
  await see('No space left on device');
  expect(screen.queryByRole('button', { name: 'Share or print' })).toBeNull();
});

test('both documents show flags, self-approval, and why they are provisional', async () => {
  const day = await raceDay(server);
  const [own, waiting] = [await day.enter(day.admin), await day.enter()];
  const from = await newPhone(day.admin);
  await day.place(own, '08:20', { from, position: northOf(LOFT, 1000) });
  await day.arrive(waiting, '08:30');
  await day.control('pause', '09:00');
  const captures = watchCaptures();
  await closeAndOpen(day, 'pdf');

  const { text } = await shareAndRead();
  await followLink(day.race, 'certificates');
  await screen.findByRole('heading', { name: 'Certificates' });
  await shareAndRead();
  for (const shown of [text, captures[0].lines.join(' ')]) {
    expect(shown).toMatch('Flag: far from loft (1,000 m from the loft; limit 200 m)');
    expect(shown).toMatch('Approved by its owner');
    expect(shown).toMatch('Provisional: 1 arrival undecided; the race ended while paused');
    expect(shown).toMatch(/Made \w+ [78] Mar 2027/);
    expect(shown).toMatch(`Times are in ${new Intl.DateTimeFormat().resolvedOptions().timeZone}`);
  }
  expect(text).toMatch(/Paused [^,]+, not resumed/);
});

test('a correction shows with its reason, and "Make it again" takes in a later one', async () => {
  const day = await raceWithWinner();
  await closeAndOpen(day, 'pdf');
  expect((await shareAndRead()).text).toMatch('1250.000');
  await day.correct({ pauses: [{ from: at('07:30'), to: at('07:40') }], reason: 'Fog at sea' });
  await press('Make it again');
  const { text } = await shareAndRead();
  expect(text).toMatch(
    /Paused .+ \(10 min\) Correction Times corrected.+“Fog at sea”. By Sample Admin/,
  );
  expect(text).toMatch('1428.571');
});

test('a change between two categories makes the PDF start again', async () => {
  const day = await raceWithWinner(TWO_CATEGORIES);
  const young = day.race.categories[1];
  await day.place(await day.enter(day.fancier, young), '08:20');
  let correction;
  beforeFetching(young, () => (correction ??= day.correct({ startAt: at('07:30') })));
  await closeAndOpen(day, 'pdf');
  const { text } = await shareAndRead();
  expect(text.match(/\d{4}\.\d{3}/g)).toEqual(['2000.000', '2000.000']);
  expect(text).toMatch('Late release');
});

test('results that never stand still give a message, not a mixed PDF', async () => {
  const day = await raceWithWinner(TWO_CATEGORIES);
  let { startAt } = day.race;
  beforeFetching(day.race.categories[1], () => day.correct({ startAt: (startAt += 60_000) }));
  await closeAndOpen(day, 'pdf');
  await see(/The results kept changing/);
});

test('each bird of a dead heat gets a certificate, however many, at print size', async () => {
  const day = await raceDay(server, TWO_CATEGORIES);
  const rings = [];
  for (let bird = 0; bird < 11; bird += 1) {
    const entry = await day.enter();
    rings.push(entry.ring);
    await day.place(entry, '08:20');
  }
  await day.place(await day.enter(), '08:21');
  const captures = watchCaptures();
  await closeAndOpen(day, 'certificates');

  expect((await shareAndRead()).pages).toHaveLength(11);
  await see('No winner, so no certificate, in 1 of the 2 categories.');
  const ringOf = ({ lines }) => lines.find((line) => line.startsWith('TN-'));
  expect(captures.map(ringOf).sort()).toEqual(rings);
  const [{ lines, width, options, scalesWithFont }] = captures;
  expect(lines).toContain('1st, dead heat');
  expect(lines.join(' ')).not.toMatch('Provisional');
  expect(scalesWithFont).toBe(false);
  expect(width * PixelRatio.get()).toBeCloseTo(2480);
  expect(options.width * (Platform.OS === 'ios' ? PixelRatio.get() : 1)).toBe(2480);
});

test('with no winner there is an empty state, and nothing to share', async () => {
  await closeAndOpen(await raceDay(server), 'certificates');
  await see('No winners yet');
  expect(screen.queryByRole('button', { name: 'Share or print' })).toBeNull();
});

test('a failed capture is reported, and Retry draws the certificate', async () => {
  const day = await raceWithWinner();
  jest
    .spyOn(require('react-native-view-shot'), 'captureRef')
    .mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  await closeAndOpen(day, 'certificates');
  await see('Failed to capture view snapshot');
  await press('Retry');
  expect((await shareAndRead()).pages).toHaveLength(1);
});
