import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { notFound } from './errors.js';

const BUILT_APP = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const NOT_A_SCREEN = /^\/(api|assets)(\/|\?|$)|^[^?]*\.\w+(\?|$)/;
const HASHED_NAME = /[\\/]assets[\\/][^\\/]+$/;

const OWN_OR_MADE_HERE = ["'self'", 'blob:', 'data:'];

const HEADERS = {
  contentSecurityPolicy: {
    directives: {
      connectSrc: OWN_OR_MADE_HERE,
      fontSrc: OWN_OR_MADE_HERE,
      frameSrc: OWN_OR_MADE_HERE,
      imgSrc: OWN_OR_MADE_HERE,
      mediaSrc: OWN_OR_MADE_HERE,
      // A browser shows a PDF through a plugin, which inherits this policy.
      objectSrc: ['blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ['blob:'],
      // A club may serve plain HTTP on its own network.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

const setHeaders = (reply, path) =>
  reply.header(
    'cache-control',
    HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
  );

/** The web build. Any path that is neither the API nor a file is one of its screens. */
export const webApp = async (app, { webDir = BUILT_APP }) => {
  await app.register(helmet, HEADERS);
  await app.register(serveFiles, { root: webDir, preCompressed: true, setHeaders });
  app.setNotFoundHandler((request, reply) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (!isRead || NOT_A_SCREEN.test(request.url)) throw notFound('address');
    return reply.sendFile('index.html');
  });
};
