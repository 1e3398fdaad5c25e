import { isId } from '#rules';
import { notePing } from '../features/keys/service.js';
import { hashToken } from '../tokens.js';
import { notFound, signedOut } from './errors.js';
import { laneOf } from './lanes.js';
import { createPacing } from './pacing.js';
import { createRateLimits } from './rates.js';

const BEARER = /^Bearer +(\S+)$/i;

/**
 * Holds every route of `api` to its `access`, before the body is read. A signed-in request gains
 * `user`, `sessionId` and `scope`.
 */
export const guardRoutes = async (api, context) => {
  const { limitAccount, limitAddress } = await createRateLimits(api, context.requestsPerMinute);
  const pacingFor = createPacing(api, context);

  const admit = (access) => async (request) => {
    const token = BEARER.exec(request.headers.authorization)?.[1];
    if (!token) throw signedOut();
    const id = request.params[access.param];
    const values = { tokenHash: hashToken(token), id: isId(id) ? id : '' };
    const scope = await access.find(context.db, values);
    if (!scope) throw signedOut();
    request.user = { id: scope.userId };
    request.sessionId = scope.sessionId;
    request.scope = scope;

    await limitAccount(request);
    await notePing(context, scope.sessionId);
    const refusal = access.refuse(scope);
    if (refusal) throw refusal;
    const malformed = Object.keys(request.params).find((name) => !isId(request.params[name]));
    if (malformed) throw notFound(malformed.replace(/Id$/, ''));
  };

  const hooksFor = (route) => {
    if (route.access.isPublic) return route.method === 'POST' ? { onRequest: limitAddress } : {};
    const pacing = pacingFor(laneOf(route));
    return { ...pacing, onRequest: [admit(route.access), pacing.onRequest] };
  };

  ['user', 'sessionId', 'scope'].forEach((name) => api.decorateRequest(name, null));
  api.addHook('onRoute', (route) => {
    if (!route.access) throw new Error(`${route.method} ${route.url} does not declare its access.`);
    for (const [name, hooks] of Object.entries(hooksFor(route))) {
      route[name] = [hooks, route[name] ?? []].flat();
    }
  });
};
