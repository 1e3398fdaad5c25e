import * as api from '../api.js';
import { ACTORS, ADMIN, MEMBERS, OWNER, sending } from './callers.js';

const onRace = (name) => (world) => ({ raceId: world[name].id });
const deciding = (name) => (world) => ({
  arrivalId: world[name].id,
  body: { version: world[name].version, reason: 'Ring unreadable' },
});

export const RACES_TOUR = {
  'GET /me/races': [ACTORS],
  'GET /me/arrivals': [ACTORS],
  'GET /clubs/:clubId/races': [MEMBERS],
  'POST /clubs/:clubId/races': [ADMIN, sending(api.raceBody())],
  'GET /races/:raceId': [MEMBERS],
  'PUT /races/:raceId': [ADMIN, ({ open }) => ({ raceId: open.id, body: open })],
  'DELETE /races/:raceId': [ADMIN, onRace('draft')],
  'POST /races/:raceId/publish': [ADMIN, ({ draft }) => ({ raceId: draft.id, time: '06:00' })],
  'POST /races/:raceId/pause': [ADMIN],
  'POST /races/:raceId/resume': [ADMIN, onRace('paused')],
  'POST /races/:raceId/close': [ADMIN],
  'PUT /races/:raceId/times': [
    ADMIN,
    sending({
      startAt: api.at('07:25'),
      endAt: api.at('18:00'),
      pauses: [{ from: api.at('07:30'), to: api.at('07:40') }],
      reason: 'Fog',
    }),
  ],
  'GET /races/:raceId/entries': [MEMBERS],
  'POST /races/:raceId/entries': [
    MEMBERS,
    ({ open, spareBird }) => ({
      raceId: open.id,
      body: { categoryId: open.categories[0].id, birdIds: [spareBird.id] },
    }),
  ],
  'DELETE /entries/:entryId': [OWNER],
  'POST /arrivals': [
    OWNER,
    ({ captures: [{ record, signature }] }) => ({ body: { record, signature } }),
  ],
  'PUT /arrivals/:arrivalId/photo': [OWNER, ({ captures }) => ({ body: captures[1].photo })],
  'GET /arrivals/:arrivalId/photo': [[...ADMIN, ...OWNER]],
  'GET /races/:raceId/review': [ADMIN],
  'POST /arrivals/:arrivalId/approval': [ADMIN, deciding('waiting')],
  'POST /arrivals/:arrivalId/rejection': [ADMIN, deciding('waiting')],
  'POST /arrivals/:arrivalId/reversal': [ADMIN, deciding('approved')],
  'GET /races/:raceId/log': [ADMIN],
  'GET /races/:raceId/categories/:categoryId/results': [MEMBERS],
};
