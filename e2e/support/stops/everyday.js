import { PASSWORD } from '../../../server/test/support/api.js';
import { openTab, press, see } from '../browser.js';

const pressFirst = (name) => (page) => page.getByRole('button', { name }).first().click();

const createAccount = async (page) => {
  await openTab(page, 'New here');
  await page.getByLabel('Phone number or e-mail').fill('visitor@example.org');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Create account');
  await see(page, 'Set up your loft');
};

const saveProfile = async (page) => {
  await page.getByLabel('Your name').fill('Sample Visitor');
  await page.getByLabel('Loft name').fill('Sample Loft');
  await press(page, 'Use where I am now');
  await see(page, /^Found/);
  await press(page, 'Save profile');
  await see(page, 'Add your first bird');
};

/** Every screen, as [name, path, what to do there], for the person who would open it. */
export const stopsOf = ({ club, open, live, closed, busy = live }, hasBirds) => {
  const withBirds = (...stops) => (hasBirds ? stops : []);
  return {
    visitor: [
      ['sign-in', '/'],
      ['profile-setup', '/', createAccount],
      ['home-new', '/', saveProfile],
      ['club-outsider', `/clubs/${club.id}`],
    ],
    invitee: [['invite-welcome', '/invite/sample-token']],
    fancier: [
      ['home', '/'],
      ['loft', '/loft'],
      ['bird-form', '/bird-form', (page) => press(page, 'Save bird')],
      ['arrivals', '/arrivals'],
      ['profile', '/profile'],
      ['profile-edit', '/profile/edit'],
      ['password', '/profile/password'],
      ['sign-out', '/profile', (page) => press(page, 'Sign out')],
      ['font-licences', '/font-licences'],
      ['find-club', '/clubs'],
      ['club-form', '/club-form'],
      ['invite', '/invite/sample-token'],
      ['club-about', `/clubs/${club.id}/about`],
      ['leaderboard', `/clubs/${club.id}/leaderboard`],
      ['chat', `/clubs/${club.id}/chat`],
      ['race-open', `/races/${open.id}`],
      ['enrol', `/races/${open.id}/enrol`],
      ['entries', `/races/${open.id}/entries`],
      ['suggestions', `/races/${open.id}/suggestions`],
      ['race-live', `/races/${live.id}`],
      ['results', `/races/${closed.id}/results`],
      ['capture', `/races/${busy.id}/clock`],
      ...withBirds(
        ['bird', '/loft', pressFirst(/TN-/)],
        ['working', `/races/${closed.id}/results`, pressFirst(/TN-/)],
      ),
    ],
    admin: [
      ['races', `/clubs/${club.id}/races`],
      ['champions', `/clubs/${club.id}/champions`],
      ['champion-form', `/clubs/${club.id}/champion-form`],
      ['members', `/clubs/${club.id}/members`],
      ['invite-fancier', `/clubs/${club.id}/invite`],
      ['race-form', `/race-form?clubId=${club.id}`],
      ['race-admin', `/races/${live.id}`],
      ['race-times', `/races/${live.id}/times`],
      ['review', `/races/${live.id}/review`],
      ['race-log', `/races/${live.id}/log`],
      ['results-pdf', `/races/${closed.id}/pdf`, (page) => see(page, 'Share or print')],
      [
        'certificates',
        `/races/${closed.id}/certificates`,
        (page) => see(page, /Share or print|No winner/),
      ],
      ...withBirds(
        ['reject', `/races/${live.id}/review`, pressFirst('Reject')],
        ['review-decided', `/races/${live.id}/review`, (page) => openTab(page, 'Decided')],
      ),
    ],
  };
};
