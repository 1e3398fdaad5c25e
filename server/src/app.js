import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import { LIMITS, MINUTE } from '#rules';
import { accountRoutes } from './features/accounts/routes.js';
import { arrivalRoutes } from './features/arrivals/routes.js';
import { basketingRoutes } from './features/basketing/routes.js';
import { birdRoutes } from './features/birds/routes.js';
import { championRoutes } from './features/champions/routes.js';
import { chatRoutes } from './features/chat/routes.js';
import { clubRoutes } from './features/clubs/routes.js';
import { noticeRoutes } from './features/notices/routes.js';
import { correctionRoutes } from './features/corrections/routes.js';
import { entryRoutes } from './features/entries/routes.js';
import { inviteRoutes } from './features/invites/routes.js';
import { keyRoutes } from './features/keys/routes.js';
import { raceLogRoutes } from './features/raceLog/routes.js';
import { memberRoutes } from './features/members/routes.js';
import { raceRoutes } from './features/races/routes.js';
import { resultRoutes } from './features/results/routes.js';
import { reviewRoutes } from './features/review/routes.js';
import { standingRoutes } from './features/standings/routes.js';
import { suggestionRoutes } from './features/suggestions/routes.js';
import { timeRoutes } from './features/time/routes.js';
import { sendError } from './http/errors.js';
import { guardRoutes } from './http/guard.js';
import { allowEmptyBody, yupValidator } from './http/input.js';
import { webApp } from './http/web.js';

const FEATURES = [
  timeRoutes,
  accountRoutes,
  noticeRoutes,
  birdRoutes,
  clubRoutes,
  memberRoutes,
  inviteRoutes,
  raceRoutes,
  correctionRoutes,
  entryRoutes,
  basketingRoutes,
  suggestionRoutes,
  keyRoutes,
  arrivalRoutes,
  reviewRoutes,
  raceLogRoutes,
  resultRoutes,
  standingRoutes,
  championRoutes,
  chatRoutes,
];

// A photo may take any time on a poor link, so only silence ends a connection.
const STALLED_MS = 2 * MINUTE;

const api = async (app, context) => {
  await app.register(multipart);
  await guardRoutes(app, context);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    allowEmptyBody(request);
    done();
  });
  for (const routes of FEATURES) app.register((feature) => routes(feature, context));
};

const logReply = async (request, reply) =>
  request.log.debug(
    { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
    'Replied',
  );

/**
 * Every service is handed `context`: { db, photos, clock, logger }, the settings from `readConfig`,
 * and `trustBrowsers`, which switches the "browser capture" flag off.
 */
export const buildApp = (context) => {
  const app = Fastify({
    loggerInstance: context.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: STALLED_MS,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    trustProxy: context.trustProxy ?? false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(yupValidator);
  app.setErrorHandler(sendError);
  app.removeContentTypeParser('text/plain');
  if (context.logger.isLevelEnabled('debug')) app.addHook('onResponse', logReply);
  app.register((scope) => api(scope, context), { prefix: '/api' });
  app.register(webApp, { webDir: context.webDir });
  return app;
};
