import { anyone } from '../../http/access.js';
import { checkHealth } from './service.js';

export const timeRoutes = async (app, context) => {
  app.get('/health', { access: anyone }, async (_, reply) => {
    const health = await checkHealth(context);
    // A balancer drops a server that answers 503, and one that takes records must stay.
    reply.code(health.disk.takingRecords ? 200 : 503);
    return health;
  });
  app.get('/time', { access: anyone }, () => ({ now: context.clock.now() }));
  // The phone's reachability probe is a HEAD.
  app.route({
    method: ['GET', 'HEAD'],
    url: '/ping',
    access: anyone,
    handler: (_, reply) => reply.code(204).send(),
  });
};
