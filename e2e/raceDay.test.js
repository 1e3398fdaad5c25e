import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addBird, at, enrol, ok, startLine } from '../server/test/support/api.js';
import { startStandIn } from '../server/test/support/standIn.js';
import {
  clockBird,
  launchBrowser,
  openPhone,
  openTab,
  press,
  see,
  signIn,
} from './support/browser.js';

const server = await startStandIn({ trustBrowsers: true });
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

const RING = 'TN-24-0117';

/** The page's clocks stand at the time last set, so that the shutter falls on an exact time. */
const holdClocks = (page) =>
  page.addInitScript((morning) => {
    const now = () => Number(localStorage.trueTime ?? morning);
    const loadedAt = now();
    Date.now = now;
    performance.now = () => now() - loadedAt;
  }, at('06:00'));

test('a bird clocked offline survives a reload, is sent on reconnecting, and wins', async () => {
  const { admin, fancier, race } = await startLine(server);
  await ok(enrol(fancier, race, [await addBird(fancier, { ring: RING })]));
  const [roof, desk] = [await openPhone(browser, server), await openPhone(browser, server)];
  const timeIs = (time) => {
    server.set({ fixedTime: at(time) });
    return roof.evaluate((now) => (localStorage.trueTime = now), at(time));
  };

  await holdClocks(roof);
  await signIn(roof, fancier);
  await roof
    .getByRole('button', { name: /Sample Race/ })
    .last()
    .click();
  await see(roof, RING);
  await press(roof, 'Back');

  await roof.context().setOffline(true);
  await timeIs('08:20');
  await press(roof, 'Clock Arrival');
  await clockBird(roof, RING);
  await see(roof, 'Saved 08:20:00');
  await press(roof, 'Close camera');

  // The page itself still loads, as an installed app would, but the API is out of reach.
  await roof.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await roof.context().setOffline(false);
  await roof.reload();
  await see(roof, '1 arrival to send');
  await openTab(roof, 'Arrivals');
  await see(roof, 'Queued');

  await signIn(desk, admin);
  await desk.goto(`/races/${race.id}/review`);
  await see(desk, 'Waiting 0');

  await timeIs('08:45');
  await roof.context().setOffline(true);
  await roof.unroute('**/api/**');
  await roof.context().setOffline(false);
  await see(roof, 'Sent');

  await see(desk, RING);
  await see(desk, 'Flagged 0');
  await desk.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 0));
  await press(desk, 'Approve');
  await see(desk, 'Decided 1');

  await roof.goto(`/races/${race.id}/results`);
  await roof.getByLabel('Position 1').first().waitFor();
  await see(roof, '1250.000');
  const [arrival] = (await ok(fancier.get('/me/arrivals'))).items;
  assert.deepEqual(
    [arrival.ntpTime, arrival.flight.velocityMpm, arrival.position, arrival.flags],
    [at('08:20'), 1250, 1, []],
  );
});
