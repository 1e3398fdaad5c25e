import { field, roleSchema } from '#rules';
import { adminOfClub, visitorOfClub } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import * as members from './service.js';

const MEMBER = '/clubs/:clubId/members/:userId';

const leavingQuery = field.shape({
  status: field.choice('status', ['pending', 'active', 'rejected', 'removed']).optional(),
});

export const memberRoutes = async (app, context) => {
  app.post('/clubs/:clubId/membership', { access: visitorOfClub }, ({ scope }) =>
    members.askToJoin(context, scope),
  );
  app.delete(
    '/clubs/:clubId/membership',
    { access: visitorOfClub, schema: { querystring: leavingQuery } },
    noContent(({ scope, query }) => members.leaveClub(context, scope, query.status)),
  );
  app.get('/clubs/:clubId/members', { access: adminOfClub, schema: paged }, ({ params, query }) =>
    members.listMembers(context, params.clubId, query),
  );
  app.post(`${MEMBER}/approval`, { access: adminOfClub }, ({ scope, params }) =>
    members.approveRequest(context, scope, params.userId),
  );
  app.post(`${MEMBER}/rejection`, { access: adminOfClub }, ({ scope, params }) =>
    members.rejectRequest(context, scope, params.userId),
  );
  app.put(
    `${MEMBER}/role`,
    { access: adminOfClub, schema: { body: roleSchema } },
    ({ scope, params, body }) => members.setRole(context, scope, params.userId, body.role),
  );
  app.delete(
    MEMBER,
    { access: adminOfClub },
    noContent(({ scope, params }) => members.removeMember(context, scope, params.userId)),
  );
};
