// Opens every screen with each kind of data. Set SCREENSHOTS to a folder to keep the pictures.
import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { startStandIn } from '../server/test/support/standIn.js';
import { launchBrowser, openPhone, PHONE, settled, signIn } from './support/browser.js';
import { enlargeText, findAccessFaults, findLayoutFaults } from './support/inspect.js';
import { SEASONS } from './support/seasons.js';
import { stopsOf } from './support/stops.js';

const SMALL_PHONE = { width: 360, height: 640 };
const LAPTOP = { width: 1280, height: 800 };

const PASSES = [
  { data: 'empty', viewport: SMALL_PHONE },
  { data: 'typical', viewport: PHONE },
  { data: 'typical', viewport: SMALL_PHONE, textScale: 1.5 },
  { data: 'crowded', viewport: SMALL_PHONE },
  { data: 'crowded', viewport: LAPTOP, only: /^re(view|sults$)/ },
];

const wanted = new RegExp(process.env.STOPS ?? '');

const browser = await launchBrowser();
after(() => browser.close());

const testPass = ({ data, viewport, textScale, only = /./ }) => {
  const pass = [data, viewport.width, textScale && 'large-text'].filter(Boolean).join('-');

  test(pass, { concurrency: 1 }, async (t) => {
    const server = await startStandIn({ trustBrowsers: true });
    t.after(server.close);
    const season = await SEASONS[data](server);

    for (const [person, stops] of Object.entries(stopsOf(season, data !== 'empty'))) {
      const page = await openPhone(browser, server, { viewport });
      if (season[person]) await signIn(page, season[person]);
      for (const [name, path, act] of stops.filter(
        ([stop]) => only.test(stop) && wanted.test(stop),
      )) {
        await t.test(name, async () => {
          await page.goto(path);
          await settled(page);
          await act?.(page);
          await settled(page);
          if (textScale) await enlargeText(page, textScale);
          if (process.env.SCREENSHOTS) {
            await page.screenshot({ path: join(process.env.SCREENSHOTS, pass, `${name}.png`) });
          }
          assert.deepEqual(
            [...(await findLayoutFaults(page)), ...(await findAccessFaults(page))],
            [],
          );
        });
      }
      await page.context().close();
    }
  });
};

// Each pass has a server of its own, and spends much of its time waiting.
const concurrency = Math.max(2, Math.floor(availableParallelism() / 2));

describe('every screen is whole and accessible', { concurrency }, () => PASSES.forEach(testPass));
