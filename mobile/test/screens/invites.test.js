import { DAY } from '@pigeon-race/rules';
import {
  act,
  at,
  closeApp,
  fill,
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
  startLine,
  timeIs,
} from '../support';
import { openClubAs, seeNo } from '../support/clubs';

const invited = async () => {
  const { admin, club, fancier } = await startLine(server);
  const { token } = await ok(admin.post(`/clubs/${club.id}/invites`, { phone: '98400 12345' }));
  return { admin, fancier, token, link: `pigeonrace://invite/${token}` };
};

const openLink = (link) => act(async () => phone.openLink(link));

const startFrom = async (link) => {
  phone.initialUrl = link;
  await openApp();
  phone.initialUrl = null;
};

const joinAndSeeRaces = async () => {
  await see('You are invited to Sample Club');
  await see(/they can work out where your loft is/);
  await press('Join club');
  await screen.findByRole('tab', { name: 'Races' });
  await see('Sample Race');
};

describe('inviting', () => {
  test('a contact is found by name or number, and texted a link that works', async () => {
    const { admin } = await startLine(server);
    phone.contacts = [
      { name: 'Sample Neighbour', phone: '098400-12345' },
      { name: 'Sample Cousin', phone: '98400 54321' },
    ];
    await openClubAs(admin, 'Members');
    await press('Invite a fancier');
    await see('Sample Cousin');
    await fill({ 'Search contacts': 'COUS' });
    await seeNo('Sample Neighbour');
    await fill({ 'Search contacts': '9840012' });
    await seeNo('Sample Cousin');
    await press(/Sample Neighbour/);
    await press('Send by SMS');

    expect(phone.sms).toMatchObject([{ phone: '+919840012345' }]);
    const [link] = phone.sms[0].text.match(/http\S+$/);
    await see(link);
    const token = link.replace(`${server.url}/invite/`, '');
    const club = await ok((await signUp(server)).post('/invites/acceptance', { token }));
    expect(club.membership).toEqual({ role: 'member', status: 'active' });
  });

  test('with contacts denied, the number is typed and checked', async () => {
    const { admin } = await startLine(server);
    phone.permissions.contacts = 'denied';
    await openClubAs(admin, 'Members');
    await press('Invite a fancier');
    await see(/cannot read your contacts/);
    await fill({ 'Phone number': '12' });
    await press('Make invite');
    await see(/not a whole phone number/);
    await fill({ 'Phone number': '98400 12345' });
    await press('Make invite');
    await press('Send by SMS');
    expect(phone.sms).toMatchObject([{ phone: '+919840012345' }]);
  });

  test('an unused invite is listed, and can be cancelled', async () => {
    const { admin, token } = await invited();
    await openClubAs(admin, 'Members');
    await press('Unused invites');
    await see(/^Made by Sample Admin/);
    await press('Cancel invite to +919840012345');
    await press('Yes, cancel it');
    await see('No unused invites');
    expect((await admin.post('/invites/check', { token })).status).toBe(409);
  });
});

describe('the link', () => {
  test('joins from a running app, and does not come back after a restart', async () => {
    const { link } = await invited();
    await openAppAs(await signUp(server));
    await openLink(link);
    await joinAndSeeRaces();
    await openApp();
    await see('Sample Race');
    expect(screen.queryByText(/already in/)).toBeNull();
  });

  test('joins from a cold start, in its web form', async () => {
    const { token } = await invited();
    await openAppAs(await signUp(server));
    await startFrom(`${server.url}/invite/${token}`);
    await joinAndSeeRaces();
  });

  test('survives signing up, a restart and setting up the profile', async () => {
    await startFrom((await invited()).link);
    await press('Continue');
    await openTab('New here');
    await fill({ 'Phone number or e-mail': '98400 12345', Password: PASSWORD });
    await press('Create account');
    await screen.findByLabelText('Loft name');

    closeApp();
    await openApp();
    await fill({
      'Your name': 'Sample Newcomer',
      'Loft name': 'Sample Loft',
      'Loft position': '13.08, 80.27',
    });
    await press('Save profile');
    await joinAndSeeRaces();
  });

  test('opened over Sign-in, it waits for the sign-in', async () => {
    const { link } = await invited();
    const { login } = await signUp(server);
    await openApp();
    await openLink(link);
    await press('Continue');
    await fill({ 'Phone number or e-mail': login, Password: PASSWORD });
    await press('Sign in');
    await joinAndSeeRaces();
  });

  test('opened with no signal, it comes back at the next start', async () => {
    const { link } = await invited();
    await openAppAs(await signUp(server));
    phone.online = false;
    await openLink(link);
    await see('You are offline');
    await press('Back');
    phone.online = true;
    await openApp();
    await joinAndSeeRaces();
  });

  test('says when it has been used, has expired or is not known', async () => {
    const { token, link } = await invited();
    await openAppAs(await signUp(server));
    await openLink('pigeonrace://invite/mistyped');
    await see('This link does not work');
    await press('Go to Home');

    await timeIs(at('06:01') + 8 * DAY);
    await openLink(link);
    await see(/This invite has expired/);
    await press('Go to Home');

    await server.set({ fixedTime: at('06:30') });
    await ok((await signUp(server)).post('/invites/acceptance', { token }));
    await openLink(link);
    await see(/This invite has been used/);
  });

  test('is refused before sign-up if it is spent, and does not come back', async () => {
    const { fancier, token, link } = await invited();
    await ok((await signUp(server)).post('/invites/acceptance', { token }));
    await startFrom(link);
    await see(/This invite has been used/);
    await press('Go on without it');
    await signInAs(fancier);
    await see('Sample Race');
    expect(screen.queryByText(/already in/)).toBeNull();
  });

  test('tells a member that they are in already', async () => {
    const { fancier, link } = await invited();
    await openAppAs(fancier);
    await openLink(link);
    await see('You are already in Sample Club');
    await press('Open club');
    await screen.findByRole('tab', { name: 'Races' });
  });
});
