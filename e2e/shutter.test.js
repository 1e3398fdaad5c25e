// What depends on where things lie on the camera, which the screen tests cannot see.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addBird, at, enrol, ok, startLine } from '../server/test/support/api.js';
import { startStandIn } from '../server/test/support/standIn.js';
import { launchBrowser, openPhone, PHONE, press, see, signIn } from './support/browser.js';

const server = await startStandIn({ trustBrowsers: true });
const browser = await launchBrowser();
after(() => Promise.all([browser.close(), server.close()]));

const RING = 'TN-24-0117';

test('the picture takes touches, and a second tap on the shutter never submits', async () => {
  const { fancier, race } = await startLine(server);
  await ok(enrol(fancier, race, [await addBird(fancier, { ring: RING })]));
  server.set({ fixedTime: at('08:20') });
  const page = await openPhone(browser, server);
  const button = (name) => page.getByRole('button', { name, exact: true, disabled: false });
  await signIn(page, fancier);
  await press(page, 'Clock Arrival');
  await page.getByRole('radio', { name: RING }).click();

  const middle = [PHONE.width / 2, PHONE.height / 2];
  const touched = await page.evaluate((it) => document.elementFromPoint(...it).tagName, middle);
  assert.equal(touched, 'VIDEO');

  const shutter = await button('Take photo').boundingBox();
  await press(page, 'Take photo');
  const submit = await button('Submit').boundingBox();
  assert.ok(submit.x >= shutter.x + shutter.width, 'Submit overlaps the shutter.');
  await page.mouse.click(shutter.x + shutter.width / 2, shutter.y + shutter.height / 2);
  await see(page, '1 to submit');
  assert.equal((await ok(fancier.get('/me/arrivals'))).total, 0);
});
