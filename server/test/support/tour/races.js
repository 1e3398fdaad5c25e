import { randomUUID } from 'node:crypto';
import * as api from '../api.js';
import { ACTORS, ADMIN, MEMBERS, OWNER, sending } from './callers.js';
import { SEAL } from './world.js';

const reason = 'Sample reason';

const onLoft = (body) => (world) => ({ userId: world.actors.member.id, body });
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
  'GET /arrivals/:arrivalId/review': [ADMIN],
  'POST /races/:raceId/entries-closure': [ADMIN, onRace('open')],
  'DELETE /races/:raceId/entries-closure': [ADMIN, onRace('shut')],
  'POST /races/:raceId/cancellation': [ADMIN, sending({ reason })],
  'POST /races/:raceId/final': [ADMIN, onRace('closed')],
  'POST /races/:raceId/reopening': [
    ADMIN,
    ({ closed }) => ({ raceId: closed.id, body: { reason } }),
  ],
  'PUT /races/:raceId/liberation': [ADMIN, sending({ liberation: { lat: 12, lng: 80 }, reason })],
  'PUT /races/:raceId/lofts/:userId': [ADMIN, onLoft({ loft: api.LOFT, reason })],
  'POST /entries/:entryId/manual-arrival': [
    ADMIN,
    ({ entries }) => ({
      entryId: entries[1].id,
      body: { id: randomUUID(), ntpTime: api.at('08:15'), witness: 'Sample Witness', reason },
    }),
  ],
  'POST /arrivals/:arrivalId/credit': [
    ADMIN,
    ({ entries }) => ({ body: { birdId: entries[0].birdId, reason } }),
  ],
  'POST /arrivals/:arrivalId/wrong-bird': [
    OWNER,
    ({ entries }) => ({ body: { birdId: entries[0].birdId } }),
  ],
  'GET /races/:raceId/lofts': [ADMIN],
  'GET /races/:raceId/basketing': [ADMIN],
  'PUT /races/:raceId/basketing/:birdId': [ADMIN, sending({ seal: SEAL })],
  'DELETE /races/:raceId/basketing/:birdId': [ADMIN],
  'PUT /races/:raceId/lofts/:userId/basketing': [ADMIN, onLoft()],
  'POST /races/:raceId/lofts/:userId/confirmation': [ADMIN, onLoft()],
};
