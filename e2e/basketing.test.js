import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addBird, at, enrol, ok, startLine } from '../server/test/support/api.js';
import { resultsPath } from '../server/test/support/arrivals.js';
import { startStandIn } from '../server/test/support/standIn.js';
import { clockBird, launchBrowser, openPhone, press, see, signIn } from './support/browser.js';
import { SEASONS } from './support/seasons.js';

const server = await startStandIn({ trustBrowsers: true });
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

const SEALS = { 'TN-24-0117': 'K4821', 'TN-24-0118': 'K7730' };
const RINGS = Object.keys(SEALS);

const focusIsOn = (page, label) =>
  page.waitForFunction((name) => document.activeElement.ariaLabel === name, label);

/** With the keyboard alone, which on a phone would close if focus left the two fields. */
const basket = async (page, ring) => {
  await focusIsOn(page, 'Find a ring by a few digits');
  await page.keyboard.type(`${ring.slice(-3)}\n`);
  await focusIsOn(page, `Seal of ${ring}`);
  await page.keyboard.type(`${SEALS[ring]}\n`);
};

const assertShowsNoSeal = async (page) => {
  const shown = await page.evaluate(() =>
    [
      document.body.textContent,
      ...[...document.querySelectorAll('input')].map((it) => it.value),
    ].join(),
  );
  Object.values(SEALS).forEach((seal) => assert.ok(!shown.includes(seal), `${seal} is on screen`));
};

test('a loft is basketed and sealed, its birds are clocked, and the viewer approves them', async () => {
  const { admin, fancier, race } = await startLine(server);
  const birds = await Promise.all(RINGS.map((ring) => addBird(fancier, { ring })));
  await ok(enrol(fancier, race, birds));
  const [roof, desk] = [await openPhone(browser, server), await openPhone(browser, server)];

  await signIn(desk, admin);
  await desk.goto(`/races/${race.id}`);
  await press(desk, /^Basketing/);
  await press(desk, 'Close entries');
  await see(desk, 'Entries are closed.');
  await press(desk, /Sample Fancier/);
  await see(desk, RINGS[0]);
  await desk.getByLabel('Find a ring by a few digits').click();
  for (const ring of RINGS) await basket(desk, ring);
  await focusIsOn(desk, 'Find a ring by a few digits');
  await see(desk, '2 of 2 basketed · 2 sealed');
  await assertShowsNoSeal(desk);

  server.set({ fixedTime: null, clockOffsetMs: at('08:20') - Date.now() });
  await roof.clock.setSystemTime(at('08:20'));
  await signIn(roof, fancier);
  await press(roof, 'Clock Arrival');
  for (const ring of RINGS) await clockBird(roof, ring);
  await assertShowsNoSeal(roof);

  await desk.goto(`/races/${race.id}/review`);
  await see(desk, SEALS[RINGS[1]]);
  await press(desk, `Enlarge the photo of ${RINGS[0]}`);
  const viewerOn = (ring) => desk.getByLabel(`Photo of ${ring}`, { exact: true });
  for (const ring of RINGS) {
    await viewerOn(ring).getByText(SEALS[ring]).waitFor();
    await viewerOn(ring).getByRole('button', { name: 'Approve' }).dblclick({ delay: 100 });
  }
  await see(desk, 'Decided 2');

  const { items } = await ok(fancier.get(resultsPath(race)));
  assert.deepEqual(
    items.map(({ ring, position, flags }) => [ring, position, flags]),
    RINGS.map((ring, index) => [ring, index + 1, []]),
  );
  await roof.goto(`/races/${race.id}/results`);
  await see(roof, 'Basketed and sealed');
});

test("the README's steps in the demo give an unflagged card with a seal", async (t) => {
  const demo = await startStandIn({ trustBrowsers: true });
  t.after(demo.close);
  const { admin, fancier, live } = await SEASONS.typical(demo);
  const roof = await openPhone(browser, demo);
  await signIn(roof, fancier);
  await press(roof, 'Clock Arrival');
  await clockBird(roof, 'TN-24-0120');

  const desk = await openPhone(browser, demo);
  await signIn(desk, admin);
  await desk.goto(`/races/${live.id}/review`);
  await desk.getByLabel('Search by ring or owner').fill('0120');
  await desk
    .getByLabel('Arrival of TN-24-0120')
    .getByText(/^\d{4}$/)
    .waitFor();
  const { items } = await ok(admin.get(`/races/${live.id}/review?search=0120`));
  assert.deepEqual(
    items.map(({ flags }) => flags),
    [[]],
  );
});
