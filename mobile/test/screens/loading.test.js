import {
  act,
  addBird,
  openAppAs,
  openTab,
  phone,
  press,
  screen,
  see,
  server,
  signUp,
  waitFor,
} from '../support';

const openBird = async (switches) => {
  const fancier = await signUp(server);
  await addBird(fancier, { ring: 'TN-24-0117' });
  await openAppAs(fancier);
  await openTab('My Loft');
  await see('TN-24-0117');
  await server.set(switches);
  await press(/TN-24-0117/);
};

const retry = async () => {
  await server.reset();
  await press('Retry');
  await see('No races yet');
};

test('a slow call gives a spinner, and then Retry', async () => {
  await openBird({ delayMs: 60_000 });
  expect(screen.getByLabelText('Loading')).toBeVisible();
  await see(/taking too long/);
  await retry();
});

test('a failing server gives an error with Retry', async () => {
  await openBird({ failing: true });
  await see('This did not load');
  await retry();
});

test('a screen loads by itself on reconnecting', async () => {
  await openBird({});
  await see('No races yet');
  await act(async () => phone.setOnline(false));
  await press('Back');
  await see(/You are offline/);
  await act(async () => phone.setOnline(true));
  await screen.findByText('TN-24-0117');
  await waitFor(() => expect(screen.queryByText(/You are offline/)).toBeNull());
});
