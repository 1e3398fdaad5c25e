// Takes the README's pictures from the demo's sample data, with a drawn pigeon before the camera.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawBird } from '../server/src/demo/photo.js';
import { startStandIn } from '../server/test/support/standIn.js';
import { launchBrowser, openPhone, settled, signIn } from './support/browser.js';
import { SEASONS } from './support/seasons.js';

const BIRD = { ring: 'TN-24-0120', colour: 'Dark chequer' };

const folder = await mkdtemp(join(tmpdir(), 'pigeon-race-camera-'));
const video = join(folder, 'bird.mjpeg');
await writeFile(video, await drawBird(BIRD));

const server = await startStandIn({ trustBrowsers: true });
const { fancier, admin, live, closed } = await SEASONS.typical(server);
const browser = await launchBrowser(`--use-file-for-fake-video-capture=${video}`);

const shoot = async (user, name, path, act) => {
  const page = await openPhone(browser, server, {
    deviceScaleFactor: 1.5,
    timezoneId: 'Asia/Kolkata',
  });
  await signIn(page, user);
  await page.goto(path);
  await act?.(page);
  await settled(page);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
};

await shoot(fancier, 'capture', `/races/${live.id}/clock`, (page) =>
  page.getByRole('radio', { name: BIRD.ring }).click(),
);
await shoot(admin, 'review', `/races/${live.id}/review`, (page) =>
  page.getByRole('button', { name: 'Approve', disabled: false }).first().waitFor(),
);
await shoot(fancier, 'results', `/races/${closed.id}/results`);

await Promise.all([browser.close(), server.close()]);
await rm(folder, { recursive: true });
