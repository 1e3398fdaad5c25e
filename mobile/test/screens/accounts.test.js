import {
  clientOf,
  fill,
  LOFT,
  ok,
  openApp,
  openAppAs,
  openTab,
  PASSWORD,
  phone,
  press,
  screen,
  see,
  server,
  signInAs,
  signUp,
  addBird,
  waitFor,
} from '../support';
import { returnToApp } from '../support/clubs';

const stored = () =>
  JSON.stringify(Object.values(phone.databases).map((database) => [...database]));

const signUpThroughScreens = async () => {
  await openApp();
  await openTab('New here');
  await fill({
    'Phone number or e-mail': `${crypto.randomUUID()}@example.org`,
    Password: PASSWORD,
  });
  await press('Create account');
  await fill({ 'Your name': 'Sample Fancier', 'Loft name': 'Sample Loft' });
};

test('a first sign-in sets up the profile, with the loft from GPS', async () => {
  phone.setFix({ ...LOFT, accuracyM: 9 });
  await signUpThroughScreens();
  await press('Use where I am now');
  await see('Found, to within 9 m.');
  await press('Save profile');
  await openTab('Profile');
  await see('13.082700, 80.270700');
});

test('with location denied the loft is typed, and a mistake is named', async () => {
  phone.permissions.location = 'denied';
  await signUpThroughScreens();
  await press('Use where I am now');
  await see(/Precise location is not allowed/);
  await fill({ 'Loft position': '13,08' });
  await press('Save profile');
  await see(/commas could be decimal marks/);
  await fill({ 'Loft position': `13°04'57"N 80°16'30"E` });
  await press('Save profile');
  await openTab('Profile');
  await see('13.082500, 80.275000');
});

test('a wrong password is refused and what was typed stays; the number may be typed any way', async () => {
  await signUp(server, { login: '+91 9840012345' });
  await openApp();
  await fill({ 'Phone number or e-mail': '098400-12345', Password: 'not the password' });
  await press('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue('098400-12345');
  await signInAs({ login: '98400 12345' });
});

test('the password can be changed', async () => {
  const fancier = await signUp(server);
  await openAppAs(fancier);
  await openTab('Profile');
  await press(/Change password/);
  await fill({ 'Current password': PASSWORD, 'New password': 'another sample' });
  await press('Save password');
  await see('Password changed');
  const { user } = await ok(
    clientOf(server).post('/sessions', { login: fancier.login, password: 'another sample' }),
  );
  expect(user.id).toBe(fancier.id);
});

test('the token is in the keychain alone, and signing out revokes it', async () => {
  await openAppAs(await signUp(server));
  const { token } = require('../../src/features/accounts/session').heldSession();
  await waitFor(() => expect(stored()).toContain('Sample Loft'));
  expect(stored()).not.toContain(token);

  await openTab('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  await see('New here');
  await waitFor(async () => expect((await clientOf(server, token).get('/me')).status).toBe(401));
  await waitFor(() => expect(stored()).not.toContain('Sample Loft'));
});

test('a keychain that was locked at launch signs nobody out, even with no signal', async () => {
  await openAppAs(await signUp(server));
  await waitFor(() => expect(stored()).toContain('Sample Loft'));
  phone.setOnline(false);
  let locked = true;
  phone.intercept = async (operation) => {
    if (locked && operation === 'keychain.get') throw new Error('User interaction is not allowed.');
  };
  await openApp();
  await see('New here');

  locked = false;
  await returnToApp();
  await see('Sample Loft');
});

test("a 401 leads to Sign-in, and the next user sees nothing of the last one's", async () => {
  const [first, second] = [await signUp(server), await signUp(server)];
  await addBird(first, { ring: 'FIRST-1' });
  await openAppAs(first);
  await openTab('My Loft');
  await see('FIRST-1');

  await server.set({ unauthorised: true });
  await openTab('Profile');
  await see(/Sign in again/);
  await server.set({ unauthorised: false });
  await signInAs(second);
  phone.setOnline(false);
  await openTab('My Loft');
  expect(screen.queryByText('FIRST-1')).toBeNull();
  await waitFor(() => expect(stored()).not.toContain('FIRST-1'));
});
