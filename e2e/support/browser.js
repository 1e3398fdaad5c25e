import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { LOFT, PASSWORD } from '../../server/test/support/api.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { width: 390, height: 844 };

const findChromium = () => {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
};

export const launchOptions = (...args) => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic', ...args],
});

export const launchBrowser = (...args) => chromium.launch(launchOptions(...args));

/** A page in a context of its own, standing at the loft. A crash of the app fails the test. */
export const openPhone = async (browser, server, options) => {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: PHONE,
    timezoneId: 'UTC',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: LOFT.lat, longitude: LOFT.lng, accuracy: 8 },
    ...options,
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => {
    throw error;
  });
  return page;
};

/** Presses the last visible button of that name: the one in a dialog, if any. */
export const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

export const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

export const signIn = async (page, { login }) => {
  await page.goto('/');
  await page.getByLabel('Phone number or e-mail').fill(login);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
};

export const shootBird = async (page, ring) => {
  await page.getByRole('radio', { name: ring }).first().click();
  await press(page, 'Take photo');
  await see(page, /^Signed/);
};

export const clockBird = async (page, ring) => {
  await shootBird(page, ring);
  await press(page, 'Submit');
};

/** Waits for a screen to load, and for its dialogs to fade in. */
export const settled = async (page) => {
  await page.getByRole('heading').first().waitFor();
  await page
    .getByLabel('Loading', { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(300);
};
