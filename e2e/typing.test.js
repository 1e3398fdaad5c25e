import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../server/test/support/api.js';
import { sharedServer } from '../server/test/support/sharedServer.js';
import { launchBrowser, openPhone, press, see, signIn } from './support/browser.js';

const server = await sharedServer();

test('the caret stays in place as a ring is tidied, and follows a kept prefix', async (t) => {
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const page = await openPhone(browser, server);
  await signIn(page, await signUp(server));
  await page.goto('/bird-form');
  const ring = page.getByLabel('Ring number');

  const after = async (...keys) => {
    for (const key of keys) await ring.press(key);
    return ring.evaluate(
      ({ value, selectionStart: caret }) => `${value.slice(0, caret)}|${value.slice(caret)}`,
    );
  };
  assert.equal(await after(...'24/0117'), '24-0117|');
  assert.equal(await after('Home', ...'tn '), 'TN-|24-0117');
  assert.equal(await after('.', '-'), 'TN-|24-0117');
  assert.equal(await after('x', 'ArrowRight', 'ArrowRight'), 'TN-X24|-0117');
  assert.equal(await after('Backspace', 'Backspace', 'Backspace'), 'TN-|0117');
  assert.equal(await after('End', 'a'), 'TN-0117A|');

  await after('Backspace');
  await page.getByLabel('Colour').fill('Blue');
  await page.getByLabel('Year of birth').fill('2024');
  await press(page, 'Save and add another');
  await see(page, /^Saved TN-0117/);
  await page.keyboard.type('0118');
  assert.equal(await after(), 'TN-0118|');
});
