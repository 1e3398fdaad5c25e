import { newPhone, raceDay } from '../../../server/test/support/arrivals';
import { addBird, enrol, ok, see, server } from '../support';
import { readEveryDocument, shareAndRead } from '../support/documents';
import { followLink, openRaceScreenAs } from '../support/review';

const basket = ({ admin, race }, birdId, seal) =>
  ok(admin.put(`/races/${race.id}/basketing/${birdId}`, { seal }));

test('the sheet lists each bird once, by loft, with what is odd and what is ticked', async () => {
  const day = await raceDay(server, { categories: [{}, { name: 'Open', colour: '#2ED573' }] });
  const { admin, fancier, race } = day;
  const twice = await addBird(fancier, { ring: 'IND-TN-2024-1000013' });
  for (const category of race.categories) await ok(enrol(fancier, race, [twice], category));
  const waiting = await day.enter();
  await ok(enrol(admin, race, [await addBird(admin, { ring: twice.ring })]));
  await basket(day, twice.id);

  await openRaceScreenAs(admin, race, 'basketing-sheet');
  const { name, text } = await shareAndRead();
  expect(name).toMatch(/^Basketing 2027-03-0\d Sample Race\.pdf$/);
  expect(text).toMatch('3 birds from 2 lofts In the app 1 basketed, 0 sealed');
  expect(text).toMatch('Sample Admin Sample Loft · 100,000 m · 1 bird Tick Ring');
  const entered = String.raw`\d Mar, \d\d:\d\d`;
  const inOrder = [
    'Sample Fancier Sample Loft · 100,000 m · 2 birds Tick Ring Colour Categories Entered In the app',
    `${twice.ring} Blue bar Old birds, Open ${entered} Basketed`,
    'Another owner has entered this ring too',
    `${waiting.ring} Blue bar Old birds ${entered} (?!Basketed)`,
  ];
  expect(text).toMatch(new RegExp(inOrder.join(' ')));
});

test('there is no sheet for a member', async () => {
  const day = await raceDay(server);
  await day.enter();
  await openRaceScreenAs(day.fancier, day.race, 'basketing-sheet');
  await see("Only the club's admins can export this race.");
});

test('there is no sheet until a bird is entered', async () => {
  const day = await raceDay(server);
  await openRaceScreenAs(day.admin, day.race, 'basketing-sheet');
  await see('No birds are entered');
});

test("no document holds a seal, of another's bird or of the admin's own", async () => {
  const day = await raceDay(server);
  const [theirs, own] = [await day.enter(), await day.enter(day.admin)];
  await basket(day, theirs.birdId, 'ZQX7319');
  await basket(day, own.birdId, 'ZQX8426');
  const placed = await day.place(theirs, '08:20');
  await day.place(own, '08:30', { from: await newPhone(day.admin) });
  await day.control('close', '12:00');
  expect((await day.card(placed)).seal).toBe('ZQX7319');

  await openRaceScreenAs(day.admin, day.race, 'results');
  await see('Basketed and sealed');
  const documents = Object.values(await readEveryDocument(day.race));
  documents.forEach((words) => expect(words).toMatch('Basketed and sealed'));
  await followLink(day.race, 'basketing-sheet');
  await see('Basketing sheet');
  const sheet = await shareAndRead();
  expect(sheet.text).toMatch('2 basketed, 2 sealed');
  for (const words of [...documents, sheet.text]) {
    expect(words).toMatch(theirs.ring);
    expect(words).not.toMatch('ZQX');
  }
});
