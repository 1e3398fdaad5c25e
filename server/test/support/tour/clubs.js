import { randomUUID } from 'node:crypto';
import { ACTORS, ADMIN, ANYONE, MEMBERS, sending } from './callers.js';

const onUser = (name, body) => (world) => ({ userId: world.actors[name].id, body });
const inviteToken = ({ invite }) => ({ body: { token: invite.token } });

export const CLUBS_TOUR = {
  'GET /me/decisions': [ACTORS, () => ({ query: '?after=0' })],
  'GET /me/clubs': [ACTORS],
  'GET /clubs': [ACTORS],
  'POST /clubs': [ACTORS, sending({ name: 'Sample Club', region: 'Chennai' })],
  'GET /clubs/:clubId': [ACTORS],
  'PUT /clubs/:clubId': [ADMIN, sending({ name: 'Renamed Club', region: 'Chennai' })],
  'DELETE /clubs/:clubId': [['otherAdmin'], ({ otherClub }) => ({ clubId: otherClub.id })],
  'POST /clubs/:clubId/membership': [ACTORS],
  'DELETE /clubs/:clubId/membership': [ACTORS],
  'GET /clubs/:clubId/members': [ADMIN],
  'POST /clubs/:clubId/members/:userId/approval': [ADMIN, onUser('pending')],
  'POST /clubs/:clubId/members/:userId/rejection': [ADMIN, onUser('pending')],
  'PUT /clubs/:clubId/members/:userId/role': [ADMIN, onUser('rival', { role: 'admin' })],
  'DELETE /clubs/:clubId/members/:userId': [ADMIN, onUser('rival')],
  'POST /clubs/:clubId/invites': [ADMIN, sending({ phone: '98400 12345' })],
  'GET /clubs/:clubId/invites': [ADMIN],
  'DELETE /clubs/:clubId/invites/:inviteId': [ADMIN, ({ invite }) => ({ inviteId: invite.id })],
  'POST /invites/check': [ANYONE, inviteToken],
  'POST /invites/preview': [ACTORS, inviteToken],
  'POST /invites/acceptance': [ACTORS, inviteToken],
  'GET /clubs/:clubId/standings': [MEMBERS],
  'GET /clubs/:clubId/chats': [MEMBERS],
  'GET /races/:raceId/messages': [MEMBERS],
  'POST /races/:raceId/messages': [MEMBERS, () => ({ body: { id: randomUUID(), text: 'Hello' } })],
};
