import {
  addBird,
  at,
  closeApp,
  createClub,
  ok,
  openApp,
  openAppAs,
  openRace,
  openTab,
  phone,
  press,
  screen,
  see,
  server,
  signUp,
  startLine,
  timeIs,
  waitFor,
} from '../support';
import { seeOnCard } from '../support/clubs';
import { setUpRace } from '../support/races';

test('an empty Home offers a first bird and a club', async () => {
  await openAppAs(await signUp(server));
  await press('Add your first bird');
  await screen.findByLabelText('Ring number');
  await press('Back');
  await press('Find a club');
  await see('No clubs yet');
});

test('Home lists my clubs, marks a request, shows loft health and opens the next race', async () => {
  const { admin, fancier } = await startLine(server);
  const other = await createClub(admin, { name: 'Other Club' });
  await ok(fancier.post(`/clubs/${other.id}/membership`));
  await addBird(fancier, { sireRing: 'TN-20-1', damRing: 'TN-20-2' });

  await openAppAs(fancier);
  await seeOnCard('Other Club', 'Request pending');
  await see('40 / 100');
  expect(screen.queryByText('Add your first bird')).toBeNull();
  await press(/Sample Race/);
  await see('Old birds');
});

test('a club opens offline after a restart, from what Home cached', async () => {
  const { fancier } = await startLine(server);
  await openAppAs(fancier);
  await see('Sample Race');

  closeApp();
  phone.setOnline(false);
  await openApp();
  await see(/You are offline/);
  await press(/Sample Club/);
  await openTab('Champions');
  await see('Chennai · 2 members');
  await see('You are offline');
});

const restartOfflineOnceCached = async (...rows) => {
  for (const [slice, text] of rows) {
    await waitFor(() => expect(phone.databases.cache.get(`persist:${slice}`)).toContain(text));
  }
  closeApp();
  phone.setOnline(false);
  await openApp();
};

test('the next race and its chat work offline though neither was ever opened', async () => {
  const { fancier, race } = await startLine(server);
  await openAppAs(fancier);
  await restartOfflineOnceCached(
    ['races', 'Old birds'],
    ['races', 'clubRaces'],
    ['entries', race.id],
  );

  await press(/Sample Race/);
  await see('Old birds');
  await see('You have no birds in this race.');
  await press('Back');
  await press(/Sample Club/);
  await openTab('Chat');
  await screen.findByLabelText('Message');
});

test("a club's last result reads offline though it was never opened", async () => {
  const day = await setUpRace();
  await day.place(await day.enter(), '08:20');
  await timeIs(at('19:00'));
  await openAppAs(day.fancier);
  await restartOfflineOnceCached(['results', '1250'], ['races', 'Old birds']);

  await press(/Sample Club/);
  await openTab('Leaderboard');
  await see('1250.000');
});

test('points for the year read offline though never opened, and say when provisional', async () => {
  const day = await setUpRace();
  const [first, second] = [await day.enter(), await day.enter()];
  await day.place(first, '08:20');
  await day.arrive(second, '08:30');
  await timeIs(at('19:00'));
  await openAppAs(day.fancier);
  await restartOfflineOnceCached(['standings', 'points']);

  await press(/Sample Club/);
  await openTab('Leaderboard');
  await openTab('Points for the year');
  await see('10');
  await see(/^Provisional/);
});

test('offline, a race that has started reads as live, and is the one that chat opens on', async () => {
  const { admin, fancier, club } = await startLine(server, { endAt: at('08:00') });
  await openRace(admin, club, { name: 'Second Race', startAt: at('10:00') });
  await timeIs(at('09:00'));
  await openAppAs(fancier);
  await seeOnCard(/Second Race/, 'Open');
  await restartOfflineOnceCached(['races', 'clubRaces']);

  await timeIs(at('10:30'));
  await seeOnCard(/Second Race/, 'Live');
  await press(/Sample Club/);
  await openTab('Chat');
  await see(/^Second Race · /);
});

test('a failing server gives Retry, which brings the clubs', async () => {
  const { admin, fancier } = await startLine(server);
  await openAppAs(fancier);
  await see('Sample Race');
  const other = await createClub(admin, { name: 'Other Club' });
  await ok(fancier.post(`/clubs/${other.id}/membership`));

  await server.set({ failing: true });
  await openApp();
  await see(/Showing what is saved/);
  await server.set({ failing: false });
  await press('Retry');
  await see('Other Club');
});
