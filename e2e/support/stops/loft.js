import { ok } from '../../../server/test/support/api.js';
import { press, see } from '../browser.js';

const fill = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

const addAnother = async (page) => {
  await fill(page, 'Ring number', 'TN-25-9001');
  await fill(page, 'Colour', 'Mealy');
  await fill(page, 'Year of birth', '2025');
  await press(page, 'Save and add another');
  await see(page, /^Saved TN-25-9001/);
};

const moveLoft = async (page) => {
  await fill(page, 'Loft position', '510312.5/041530.2');
  await see(page, /of your saved loft/);
};

const clashWith = (user) => async (page) => {
  const profile = await ok(user.get('/me'));
  await fill(page, 'Loft name', 'Sample Barn');
  await ok(user.put('/me', { ...profile, loftName: 'Sample Shed' }));
  await press(page, 'Save profile');
  await see(page, /^This was changed elsewhere/);
  await ok(user.put('/me', { ...profile, version: null }));
};

const losePhotos = async (page) => {
  await page.route('**/champions/*/photo?*', (route) => route.abort());
  await page.reload();
  await see(page, 'The photo did not load.');
  await page.unroute('**/champions/*/photo?*');
};

export const stopsOf = ({ admin, club }, hasBirds) => ({
  admin: [
    ['bird-another', '/bird-form', addAnother],
    ['profile-moved', '/profile/edit', moveLoft],
    ['profile-stale', '/profile/edit', clashWith(admin)],
    ...(hasBirds ? [['champion-photo-failed', `/clubs/${club.id}/champions`, losePhotos]] : []),
  ],
});
