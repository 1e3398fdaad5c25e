// What the web build fetches as it starts, and that it needs nothing more to clock a bird.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addBird, at, enrol, ok, startLine } from '../server/test/support/api.js';
import { startStandIn } from '../server/test/support/standIn.js';
import {
  launchBrowser,
  openPhone,
  press,
  see,
  settled,
  shootBird,
  signIn,
} from './support/browser.js';

const server = await startStandIn({ trustBrowsers: true });
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

const RING = 'TN-24-0117';

const fetchedAtStart = async (ending) => {
  const page = await openPhone(browser, server);
  const replies = [];
  page.on('response', (reply) => reply.url().endsWith(ending) && replies.push(reply));
  await page.goto('/');
  await settled(page);
  return Promise.all(replies.map((reply) => reply.body()));
};

test('every script opens with the hint that has it compiled as it loads', async () => {
  const scripts = await fetchedAtStart('.js');
  const firstLines = new Set(scripts.map((script) => script.toString().split('\n')[0]));
  assert.deepEqual([...firstLines], ['//# allFunctionsCalledOnLoad']);
});

test('a start fetches the typeface and the icons in use, and no other font', async () => {
  const fonts = await fetchedAtStart('.ttf');
  assert.equal(fonts.length, 5);
  assert.ok(fonts.every(({ length }) => length < 100_000));
});

test('a bird is clocked though the signal goes as soon as Home shows', async () => {
  const { fancier, race } = await startLine(server);
  await ok(enrol(fancier, race, [await addBird(fancier, { ring: RING })]));
  server.set({ fixedTime: at('08:20') });
  const page = await openPhone(browser, server);
  await signIn(page, fancier);
  await see(page, 'Clock Arrival');
  await page.context().setOffline(true);

  await press(page, 'Clock Arrival');
  await shootBird(page, RING);
  await press(page, 'Submit');
  await see(page, /^Saved \d/);
  assert.equal((await ok(fancier.get('/me/arrivals'))).total, 0);
});
