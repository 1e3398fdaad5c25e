import {
  act,
  at,
  closeApp,
  createClub,
  ok,
  openApp,
  openAppAs,
  phone,
  press,
  see,
  server,
  signUp,
  startLine,
  timeIs,
  waitFor,
} from '../support';

const applyToTwoClubs = async () => {
  const [admin, fancier] = [await signUp(server), await signUp(server)];
  const clubs = [await createClub(admin), await createClub(admin, { name: 'Other Club' })];
  for (const { id } of clubs) await ok(fancier.post(`/clubs/${id}/membership`));
  const app = await openAppAs(fancier);
  await act(app.wake);
  const decide = (index, how) =>
    ok(admin.post(`/clubs/${clubs[index].id}/members/${fancier.id}/${how}`));
  return { app, fancier, decide };
};

const restart = async () => act((await openApp()).wake);

const titles = () => phone.notifications.map(({ title }) => title);

test('each decision is told once, across wakes and restarts, and shows on Home', async () => {
  const { app, fancier, decide } = await applyToTwoClubs();
  await decide(0, 'approval');
  await act(() => Promise.all([app.wake(), app.wake()]));
  await see('Member');
  expect(phone.notifications).toEqual([
    { userId: fancier.id, title: 'Request approved', body: 'You are now a member of Sample Club.' },
  ]);

  closeApp();
  await decide(1, 'rejection');
  await restart();
  await restart();
  expect(titles()).toEqual(['Request approved', 'Request rejected']);
});

test('a write that fails between two decisions neither repeats nor loses one', async () => {
  const { app, decide } = await applyToTwoClubs();
  await decide(0, 'approval');
  await decide(1, 'rejection');
  phone.intercept = async (operation, name) => {
    const isWrite = operation.endsWith('setItem') && name.startsWith('decisions/');
    if (isWrite && titles().length === 1) throw new Error('No space left');
  };
  await act(app.wake);
  await act(app.wake);
  expect(titles()).toEqual(['Request approved']);

  phone.intercept = async () => {};
  await restart();
  expect(titles()).toEqual(['Request approved', 'Request rejected']);
});

test('a new phone is not told of old decisions', async () => {
  const app = await openAppAs((await startLine(server)).fancier);
  await act(app.wake);
  expect(titles()).toEqual([]);
});

describe('permission to notify', () => {
  beforeEach(() => {
    phone.permissions.notifications = 'undetermined';
  });

  test('is asked for on requesting to join, and not before', async () => {
    await createClub(await signUp(server));
    await openAppAs(await signUp(server));
    await press('Find a club');
    await see('Sample Club');
    expect(phone.permissions.notifications).toBe('undetermined');
    await press('Request to join');
    await waitFor(() => expect(phone.permissions.notifications).toBe('granted'));
  });

  test('is not asked for on Home while birds are in the air', async () => {
    const { fancier } = await startLine(server);
    await timeIs(at('08:00'));
    const app = await openAppAs(fancier);
    await see('Sample Race');
    await act(app.wake);
    expect(phone.permissions.notifications).toBe('undetermined');
  });
});
