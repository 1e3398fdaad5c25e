import { randomUUID } from 'node:crypto';
import { ok } from '../../../server/test/support/api.js';
import { press, see } from '../browser.js';

export const stopsOf = ({ admin, club, open }) => {
  const path = `/clubs/${club.id}`;
  const invite = () => ok(admin.post(`${path}/invites`, { phone: '98400 12345' }));

  const openInvite = async (page) => {
    await page.goto(new URL(`/invite/${(await invite()).token}`, page.url()).href);
    await see(page, 'You are invited to a club');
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
  const stepDown = async (page) => {
    await page.getByRole('button', { name: /\(you\)/ }).click();
    await press(page, 'Make ordinary member');
    await see(page, 'Step down as admin?');
  };

  return {
    invitee: [['invite-working', '/', openInvite]],
    fancier: [['chat-news', `${path}/chat`, hearOtherRace]],
    admin: [
      ['home-admin', '/'],
      ['club-about-admin', `${path}/about`],
      ['club-rename', `/club-form?clubId=${club.id}`],
      ['invites', `${path}/invites`, listInvite],
      ['step-down', `${path}/members`, stepDown],
    ],
  };
};
