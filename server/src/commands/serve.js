import { SECOND } from '#rules';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { blame, openContext } from '../context.js';

const LONGEST_DRAIN_MS = 30 * SECOND;

/** Settles at the first signal to stop. Later ones are ignored: npm passes Ctrl-C on a second time. */
export const stopSignal = () =>
  new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((name) => process.on(name, resolve)));

const finishRequests = async (app) => {
  // Phones keep their connections open after the reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
};

/** Calls `announce(url)` once it listens, and ends after `stopped` and the requests in hand. */
export const serveUntil = async (stopped, context, announce) => {
  const app = buildApp(context);
  await app.ready();
  const { host, port } = context;
  announce(await app.listen({ host, port }).catch(blame('HOST and PORT')));
  await stopped;
  await finishRequests(app);
  await context.close();
};

export const serve = async () => {
  const context = await openContext(readConfig(process.env), { serving: true });
  await serveUntil(stopSignal(), context, (url) => console.log(`Pigeon Race is at ${url}`));
};
