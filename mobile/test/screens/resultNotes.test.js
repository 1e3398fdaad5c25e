import { DAY, HOUR } from '@pigeon-race/rules';
import moment from 'moment';
import { randomUUID } from 'node:crypto';
import { newPhone, northOf, raceDay } from '../../../server/test/support/arrivals';
import { at, LIBERATION, LOFT, ok, press, screen, see, server, within } from '../support';
import { readEveryDocument } from '../support/documents';
import { findRow, followLink, openRaceScreenAs } from '../support/review';

const TWO_DAYS = { endAt: at('18:00') + DAY };

const act = (day, path, body) => ok(day.admin.post(`/races/${day.race.id}/${path}`, body));

const expectInAll = (documents, ...wanted) =>
  Object.values(documents).forEach((words) => wanted.forEach((it) => expect(words).toMatch(it)));

test('a night, and the day of a time after it, show with the result and in each document', async () => {
  const nights = [{ from: at('19:00'), to: at('06:00') + DAY }];
  const day = await raceDay(server, { ...TWO_DAYS, nights });
  const { entry, phone } = await day.rival(1_000_000);
  const clockedAt = at('07:30') + DAY;
  await server.set({ fixedTime: clockedAt });
  await ok(day.approve(await phone.send(phone.clock(entry, clockedAt))));
  await act(day, 'close');
  await openRaceScreenAs(day.admin, day.race, 'results');
  await see(/^Night: .* \(11 h\)$/);
  expect(screen.queryByText(/no hours of darkness/)).toBeNull();

  const { pdf, csv, text, certificate } = await readEveryDocument(day.race);
  expectInAll({ pdf, csv, text }, '1234.568', /Night\W+\w+ \d Mar, .* \(11 h\)/);
  expectInAll(
    { pdf, text, certificate },
    new RegExp(`:00(.000)? on ${moment(clockedAt).date()} Mar`),
  );
  expect(csv).toMatch(`${moment(clockedAt).toISOString(true)},39600,0,48600,1234.568`);
  expect(certificate).toMatch('after 13 h 30 min of flying, 11 h of darkness');
});

test('a race that spans a night and has none says so, as does one with no basketing', async () => {
  const day = await raceDay(server, TWO_DAYS);
  await day.place(await day.enter(), '08:20');
  await act(day, 'close');
  await openRaceScreenAs(day.admin, day.race, 'results');
  await see(/This race spans a night, but no hours of darkness are set/);
  await see('Basketing not recorded');
  const documents = await readEveryDocument(day.race);
  expectInAll(documents, 'no hours of darkness are set', 'Basketing not recorded');
});

test("a hand entry, a correction to an admin's own bird and Final show everywhere", async () => {
  const day = await raceDay(server);
  const [entry, own] = [await day.enter(), await day.enter(day.admin)];
  await day.place(own, '08:40', { from: await newPhone(day.admin) });
  const loft = northOf(LOFT, 100);
  const wrongPin = { loft, reason: 'Pin on the wrong roof' };
  await ok(day.admin.put(`/races/${day.race.id}/lofts/${day.admin.id}`, wrongPin));
  const byHand = { id: randomUUID(), ntpTime: at('08:20'), witness: 'Sample Witness' };
  await ok(
    day.admin.post(`/entries/${entry.id}/manual-arrival`, { ...byHand, reason: 'Phone died' }),
  );
  for (const card of await day.cards()) await ok(day.approve(card));
  await day.control('close', '12:00');
  await act(day, 'final');

  await openRaceScreenAs(day.admin, day.race, 'results');
  expect(within(await findRow(entry)).getByText('entered by hand')).toBeVisible();
  const ownBird = 'This touches a bird of Sample Admin, who made the correction.';
  for (const words of ['Final', '“Phone died”', 'Witness: Sample Witness', ownBird])
    await see(words);

  const { certificate, ...others } = await readEveryDocument(day.race);
  const everywhere = ['Final result', 'entered by hand', 'Phone died', 'Pin on the wrong roof'];
  expectInAll({ certificate, ...others }, ...everywhere);
  expectInAll(
    others,
    'Witness: Sample Witness',
    'By Sample Admin',
    ownBird,
    '100,100 m (was 100,000 m)',
  );
  expect(certificate).toMatch('A correction by Sample Admin touches their own bird');
  const allWords = [certificate, ...Object.values(others)].join();
  expect(allWords).not.toMatch('Provisional');
  expect(allWords).not.toMatch(loft.lat.toFixed(3));
});

test('earlier corrections are a tap away, and the documents count those left out', async () => {
  const day = await raceDay(server);
  await day.place(await day.enter(day.admin), '08:20', { from: await newPhone(day.admin) });
  for (let move = 1; move <= 51; move += 1) {
    const moved = { liberation: northOf(LIBERATION, -100 * move), reason: `Move ${move}` };
    await ok(day.admin.put(`/races/${day.race.id}/liberation`, moved));
  }
  await server.set({ fixedTime: day.race.endAt + HOUR });
  await openRaceScreenAs(day.admin, day.race, 'results');
  await see('“Move 51”');
  expect(screen.queryByText('“Move 2”')).toBeNull();
  await see("An earlier correction touches its admin's own bird");
  await press('All nights and corrections');
  await see('“Move 2”');
  await press('Close');

  const { certificate, ...others } = await readEveryDocument(day.race);
  expectInAll(others, '“Move 2”', '“Move 51”', 'has 1 earlier correction.');
  expect(certificate).toMatch(/“Move 51” · The results list 49 further corrections/);
});

test('a cancelled race says why, and has no places and no document', async () => {
  const day = await raceDay(server);
  await day.place(await day.enter(), '08:20');
  await act(day, 'cancellation', { reason: 'Cyclone warning' });
  await openRaceScreenAs(day.admin, day.race, 'results');
  for (const words of ['Cancelled', '“Cyclone warning”', 'It gives no places and no points.']) {
    await see(words);
  }
  expect(screen.queryByText(/1250|clocked of/)).toBeNull();
  expect(screen.queryByRole('button', { name: /Export|Certificates|Share/ })).toBeNull();
  for (const path of ['pdf', 'csv', 'text', 'certificates', 'basketing-sheet']) {
    await followLink(day.race, path);
    await see('This race was called off.');
    await press('Back');
  }
});
