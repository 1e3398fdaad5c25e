import {
  createClub,
  fill,
  joinClub,
  ok,
  openAppAs,
  openTab,
  phone,
  press,
  screen,
  see,
  server,
  signUp,
  startLine,
} from '../support';
import { openClubAs, returnToApp, seeNo, seeOnCard } from '../support/clubs';

const rolesIn = async (admin, club) =>
  (await ok(admin.get(`/clubs/${club.id}/members`))).items.map(({ role }) => role).sort();

describe('finding a club', () => {
  test('search narrows the list, and whoever creates a club is its admin', async () => {
    await createClub(await signUp(server));
    await openAppAs(await signUp(server));
    await press('Find a club');
    await see('Sample Club');
    await see(/they can work out where your loft is/);
    await fill({ 'Search by club name': 'மதுரை' });
    await see('No club has that name');

    await press('Create a club');
    await fill({ 'Club name': 'மதுரை புறா சங்கம்' });
    await press('Create club');
    await see('Enter the region.');
    await fill({ Region: 'Madurai' });
    await press('Create club');
    await screen.findByRole('tab', { name: 'Members' });
    await press('Back');
    await seeOnCard('மதுரை புறா சங்கம்', 'Admin');
  });

  test('a request needs a connection, and can be withdrawn', async () => {
    await createClub(await signUp(server));
    const fancier = await signUp(server);
    await openAppAs(fancier);
    await press('Find a club');
    await press(/Sample Club/);
    await see(/are for members/);
    phone.online = false;
    await press('Request to join');
    await see(/Cannot reach the server/);
    phone.online = true;
    await press('Request to join');
    await press('Withdraw request');
    await press('Yes, withdraw');
    await see('Welcome to your loft');
    expect((await ok(fancier.get('/me/clubs'))).total).toBe(0);
  });

  test('a rejected fancier is told so, and can ask again', async () => {
    const { admin, club } = await startLine(server);
    const newcomer = await signUp(server);
    await ok(newcomer.post(`/clubs/${club.id}/membership`));
    await openClubAs(newcomer);
    await ok(admin.post(`/clubs/${club.id}/members/${newcomer.id}/rejection`));
    await returnToApp();
    await see('Request rejected');
    await press('Request to join');
    await see('Request pending');
  });
});

describe('members', () => {
  test('an admin rejects a request and removes a member', async () => {
    const { admin, club } = await startLine(server);
    const newcomer = await signUp(server, { displayName: 'Sample Newcomer' });
    await ok(newcomer.post(`/clubs/${club.id}/membership`));
    await openAppAs(admin);
    await seeOnCard(/Sample Club/, '1 join request');
    await press(/Sample Club/);
    await openTab('Members, 1');
    await see(/This e-mail is unverified/);
    await press('Reject Sample Newcomer');
    await press('Yes, reject');
    await seeNo('Sample Newcomer');
    await press(/Sample Fancier/);
    await press('Remove from club');
    await press('Yes, remove');
    await seeNo('Sample Fancier');
    expect(await rolesIn(admin, club)).toEqual(['admin']);
  });

  test('a request that has just moved under the thumb cannot be approved by a second tap', async () => {
    const { admin, club } = await startLine(server);
    for (const displayName of ['Sample Friend', 'Sample Stranger']) {
      const newcomer = await signUp(server, { displayName });
      await ok(newcomer.post(`/clubs/${club.id}/membership`));
    }
    await openClubAs(admin, 'Members, 2');
    await press('Approve Sample Friend');
    await screen.findByRole('button', { name: 'Approve Sample Stranger', disabled: true });
    await press('Approve Sample Stranger');
    await seeOnCard(/^Sample Stranger/, 'Member');
  });

  test('the last admin can step down only once there is another', async () => {
    const { admin, fancier, club } = await startLine(server);
    await openClubAs(admin, 'Members');
    await press(/Sample Admin \(you\)/);
    await press('Make ordinary member');
    await press('Yes, step down');
    await see(/A club needs at least one admin/);
    await press('Cancel');

    await press(/Sample Fancier/);
    await press('Make admin');
    await seeOnCard('Sample Fancier', 'Admin');
    await press(/Sample Admin \(you\)/);
    await press('Make ordinary member');
    await see('Step down as admin?');
    expect(await rolesIn(admin, club)).toEqual(['admin', 'admin']);
    await press('Yes, step down');
    await screen.findByRole('tab', { name: 'Races', selected: true });
    expect(screen.queryByRole('tab', { name: 'Members' })).toBeNull();
    expect(await rolesIn(fancier, club)).toEqual(['admin', 'member']);
  });

  test('the last admin cannot leave', async () => {
    const { admin, club } = await startLine(server);
    await openClubAs(admin);
    await press('About this club');
    await press('Leave club');
    await press('Yes, leave');
    await see(/A club needs at least one admin/);
    expect(await rolesIn(admin, club)).toEqual(['admin', 'member']);
  });

  test('a member leaves', async () => {
    const { admin, fancier, club } = await startLine(server);
    await openClubAs(fancier);
    await press('About this club');
    await press('Leave club');
    await press('Yes, leave');
    await see('Welcome to your loft');
    expect(await rolesIn(admin, club)).toEqual(['admin']);
  });

  test("a removed member's open club turns into its public details", async () => {
    const { admin, fancier, club } = await startLine(server);
    await openClubAs(fancier, 'Races');
    await see('Sample Race');
    await ok(admin.delete(`/clubs/${club.id}/members/${fancier.id}`));
    await returnToApp();
    await see(/An admin removed you/);
    expect(screen.queryByText('Sample Race')).toBeNull();

    await press('Back');
    await seeOnCard(/Chennai/, 'Removed');
    await press('Hide Sample Club');
    await see('Welcome to your loft');
  });

  test('Hide on an old screen does not end a membership that has begun since', async () => {
    const { admin, fancier, club } = await startLine(server);
    await ok(admin.delete(`/clubs/${club.id}/members/${fancier.id}`));
    await openAppAs(fancier);
    await see(/An admin removed you/);
    await joinClub(admin, club, fancier);
    await press('Hide Sample Club');
    await seeNo(/An admin removed you/);
    expect(await rolesIn(admin, club)).toEqual(['admin', 'member']);
  });
});

describe('a club of my own', () => {
  const openAbout = async () => {
    const admin = await signUp(server);
    const club = await createClub(admin);
    await openClubAs(admin);
    await press('About this club');
    return { admin, path: `/clubs/${club.id}` };
  };

  test('is renamed without undoing a change made elsewhere', async () => {
    const { admin, path } = await openAbout();
    await press('Rename club');
    await fill({ 'Club name': 'Sample Flyers' });
    await ok(admin.put(path, { name: 'Sample Club', region: 'Salem' }));
    await press('Save club');
    await see(/changed elsewhere/);
    await press('Save club');
    await see('Sample Flyers');
    expect(await ok(admin.get(path))).toMatchObject({ name: 'Sample Flyers', region: 'Salem' });
  });

  test('is deleted by its only member', async () => {
    const { admin, path } = await openAbout();
    await press('Delete club');
    await press('Yes, delete');
    await see('Welcome to your loft');
    expect((await admin.get(path)).status).toBe(404);
  });
});
