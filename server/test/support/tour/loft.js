import * as api from '../api.js';
import { newPhoto } from '../arrivals.js';
import { ACTORS, ADMIN, MEMBERS, OWNER, sending } from './callers.js';

const honouring = ({ honour }) => ({ body: honour });

export const LOFT_TOUR = {
  'GET /me': [ACTORS],
  'PUT /me': [ACTORS, sending({ displayName: 'Sample', loftName: 'Sample', loft: api.LOFT })],
  'GET /me/loft-health': [ACTORS],
  'GET /birds': [ACTORS],
  'POST /birds': [ACTORS, () => ({ body: api.birdBody() })],
  'GET /birds/:birdId': [OWNER],
  'PUT /birds/:birdId': [OWNER, () => ({ body: api.birdBody() })],
  'DELETE /birds/:birdId': [OWNER, ({ spareBird }) => ({ birdId: spareBird.id })],
  'GET /birds/:birdId/history': [OWNER],
  'GET /clubs/:clubId/champions': [MEMBERS],
  'POST /clubs/:clubId/champion-photos': [ADMIN, sending(newPhoto())],
  'POST /clubs/:clubId/champions': [ADMIN, honouring],
  'PUT /champions/:championId': [ADMIN, honouring],
  'DELETE /champions/:championId': [ADMIN],
  'GET /champions/:championId/photo': [MEMBERS],
  'GET /races/:raceId/suggestions': [MEMBERS],
};
