import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { openDatabase } from '../../src/db/index.js';
import { signedOut, unavailable } from '../../src/http/errors.js';
import { createLogger } from '../../src/logger.js';
import { openPhotoStore } from '../../src/photos/store.js';
import { freshDatabase } from './database.js';
import { newFolder, removeFolder } from './scratch.js';

const SWITCHES_OFF = {
  delayMs: 0,
  failing: false,
  unauthorised: false,
  clockOffsetMs: 0,
  fixedTime: null,
  lostNtp: false,
};

// Tests sign up thousands of fanciers, and make a season's calls within a minute.
const HURRIED = {
  passwordCost: { N: 16, r: 1, p: 1 },
  passwordsFromOneCaller: Infinity,
  requestsPerMinute: 1e9,
  dailyPhotoMb: 1e9,
};

/**
 * The real server on a throwaway database and a loopback port. `set(switches)` changes any of
 * SWITCHES_OFF, and `reset()` puts them all back. `overrides` go into the server's context.
 */
export const startStandIn = async ({ port = 0, ...overrides } = {}) => {
  const switches = { ...SWITCHES_OFF };
  const set = (changes) => {
    const unknown = Object.keys(changes).find((name) => !(name in SWITCHES_OFF));
    if (unknown) throw new Error(`The stand-in has no switch named ${unknown}.`);
    Object.assign(switches, changes);
  };

  const dataDir = await newFolder();
  const database = await freshDatabase();
  const config = readConfig({ DATA_DIR: dataDir, DATABASE_URL: database.url, NTP_HOST: 'off' });
  const context = {
    ...config,
    ...HURRIED,
    db: await openDatabase({ url: database.url }),
    photos: await openPhotoStore(config.photoDir, { reserveMb: 0, ...overrides }),
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    clock: {
      now: () => switches.fixedTime ?? Date.now() + switches.clockOffsetMs,
      status: () => ({
        source: 'host',
        offsetMs: switches.clockOffsetMs,
        problem: switches.lostNtp
          ? 'The NTP server did not answer (Timeout).'
          : 'NTP is switched off.',
        lostNtp: switches.lostNtp,
      }),
    },
    ...overrides,
  };

  const app = buildApp(context);
  const routes = [];
  app.addHook('onRoute', (route) => {
    if (route.url.startsWith('/api/')) routes.push(route);
  });
  app.addHook('onRequest', async ({ url, headers }) => {
    if (!url.startsWith('/api/')) return;
    if (switches.delayMs > 0) await sleep(switches.delayMs, null, { ref: false });
    if (switches.failing) throw unavailable();
    if (switches.unauthorised && headers.authorization) throw signedOut();
  });
  const url = await app.listen({ host: '127.0.0.1', port });

  const close = async () => {
    app.server.closeAllConnections();
    await app.close();
    await context.db.destroy();
    await database.drop();
    await removeFolder(dataDir);
  };
  return { url, app, context, routes, set, reset: () => set(SWITCHES_OFF), close };
};
