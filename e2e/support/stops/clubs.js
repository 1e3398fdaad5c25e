import { randomUUID } from 'node:crypto';
import { createClub, joinClub, ok } from '../../../server/test/support/api.js';
import { openTab, press, see, signIn } from '../browser.js';

export const stopsOf = ({ admin, fancier, club, open }) => {
  const path = `/clubs/${club.id}`;
  const invite = ({ id } = club) =>
    ok(admin.post(`/clubs/${id}/invites`, { phone: '98400 12345' }));
  const otherClub = () => createClub(admin, { name: 'Sample Other Club' });
  const goTo = (page, to) => page.goto(new URL(to, page.url()).href);

  const openInvite = async (page) => {
    await goTo(page, `/invite/${(await invite(await otherClub())).token}`);
    await see(page, /^You are invited to/);
  };
  const askToDelete = async (page) => {
    await goTo(page, `/clubs/${(await otherClub()).id}/about`);
    await press(page, 'Delete club');
  };
  const listInvite = async (page) => {
    await invite();
    await page.reload();
    await see(page, /Works until/);
  };
  const hearOtherRace = async (page) => {
    await ok(admin.post(`/races/${open.id}/messages`, { id: randomUUID(), text: 'Sample news' }));
    await page.reload();
    await see(page, /^New messages in/);
  };
  const beRemoved = async (page) => {
    const other = await otherClub();
    await joinClub(admin, other, fancier);
    await ok(admin.delete(`/clubs/${other.id}/members/${fancier.id}`));
    await page.reload();
    await page.getByText(/^An admin removed you/).scrollIntoViewIfNeeded();
  };
  const stepDown = async (page) => {
    await page.getByRole('button', { name: /\(you\)/ }).click();
    await press(page, 'Make ordinary member');
    await see(page, 'Step down as admin?');
  };

  return {
    invitee: [['invite-working', '/', openInvite]],
    // On a phone of its own, since an unanswered invite opens again over Home.
    joiner: [['invite-join', '/', (page) => signIn(page, fancier).then(() => openInvite(page))]],
    fancier: [
      ['chat-news', `${path}/chat`, hearOtherRace],
      ['standings', `${path}/leaderboard`, (page) => openTab(page, 'Points for the year')],
      ['home-removed', '/', beRemoved],
    ],
    admin: [
      ['home-admin', '/'],
      ['club-about-admin', `${path}/about`],
      ['club-rename', `/club-form?clubId=${club.id}`],
      ['club-delete', '/', askToDelete],
      ['invites', `${path}/invites`, listInvite],
      ['step-down', `${path}/members`, stepDown],
    ],
  };
};
