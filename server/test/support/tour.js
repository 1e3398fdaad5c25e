import { randomUUID } from 'node:crypto';
import * as api from './api.js';
import { newPhone, newPhoto, reviewer } from './arrivals.js';

const { at, ok } = api;

const ACTORS = [
  'admin',
  'member',
  'rival',
  'pending',
  'rejected',
  'removed',
  'outsider',
  'otherAdmin',
];

let signedUp = 0;

/** Each has a loft and a login that are theirs alone, so that a leak of either can be found. */
const signUpActors = async (server) => {
  const actors = {};
  for (const [index, name] of ACTORS.entries()) {
    const loft = { lat: Number(`13.0${index}27913`), lng: Number(`80.3${index}17531`) };
    const number = 9840000000 + (signedUp += 1);
    const login = index % 2 ? `+91${number}` : `${name}${number}@example.org`.toLowerCase();
    actors[name] = await api.signUp(server, { login, loft });
  }
  return actors;
};

const foundClub = async ({ admin, member, rival, pending, rejected, removed, otherAdmin }) => {
  const club = await api.createClub(admin);
  await api.createClub(otherAdmin);
  for (const user of [member, rival, removed]) await api.joinClub(admin, club, user);
  for (const user of [pending, rejected]) await ok(user.post(`/clubs/${club.id}/membership`));
  await ok(admin.post(`/clubs/${club.id}/members/${rejected.id}/rejection`));
  await ok(admin.delete(`/clubs/${club.id}/members/${removed.id}`));
  return club;
};

/** A club in mid-race with one of everything. `member` owns the birds, entries and arrivals. */
export const buildWorld = async (server) => {
  server.set({ fixedTime: at('06:00') });
  const actors = await signUpActors(server);
  const { admin, member } = actors;
  const club = await foundClub(actors);
  const race = (changes) => api.openRace(admin, club, { name: 'Members Only Race', ...changes });
  const [live, paused, open] = [await race(), await race(), await race({ startAt: at('12:00') })];
  const draft = await ok(admin.post(`/clubs/${club.id}/races`, api.raceBody()));
  const entries = [await api.enterBird(member, live), await api.enterBird(member, live)];
  const openEntry = await api.enterBird(member, open);

  server.set({ fixedTime: at('08:20') });
  await ok(admin.post(`/races/${paused.id}/pause`));
  const phone = await newPhone(member);
  const captures = entries.map((entry) => phone.clock(entry, at('08:20')));
  for (const capture of captures) await phone.send(capture);
  const review = reviewer(admin, live);
  const approved = await ok(review.approve(captures[0]));
  const waiting = await review.card(captures[1]);

  const { photoKey } = await ok(admin.post(`/clubs/${club.id}/champion-photos`, newPhoto()));
  const honour = { fancierName: 'Sample', achievement: 'First', raceId: live.id, photoKey };
  await ok(member.post(`/races/${live.id}/messages`, { id: randomUUID(), text: 'Home' }));
  return {
    ...{ actors, club, live, paused, open, draft, entries, openEntry, honour },
    ...{ phone, captures, approved, waiting },
    spareBird: await api.addBird(member),
    champion: await ok(admin.post(`/clubs/${club.id}/champions`, honour)),
    invite: await ok(admin.post(`/clubs/${club.id}/invites`, { phone: '98400 12345' })),
  };
};

const ANYONE = [...ACTORS, 'signedOut'];
const MEMBERS = ['admin', 'member', 'rival'];
const ADMIN = ['admin'];
const OWNER = ['member'];

const sending = (body) => () => ({ body });
const onRace = (name) => (world) => ({ raceId: world[name].id });
const onUser = (name, body) => (world) => ({ userId: world.actors[name].id, body });
const inviteToken = ({ invite }) => ({ body: { token: invite.token } });
const honouring = ({ honour }) => ({ body: honour });
const deciding = (name) => (world) => ({
  arrivalId: world[name].id,
  body: { version: world[name].version, reason: 'Ring unreadable' },
});

/** Every route: who may call it, and what a good call needs beyond the usual ids. */
export const TOUR = {
  'GET /health': [ANYONE],
  'GET /time': [ANYONE],
  'GET /ping': [ANYONE],
  'HEAD /ping': [ANYONE],
  'POST /accounts': [
    ANYONE,
    () => ({ body: { login: `${randomUUID()}@example.org`, password: api.PASSWORD } }),
  ],
  'POST /sessions': [
    ANYONE,
    ({ actors }, name) => ({
      body: { login: actors[name]?.login ?? 'nobody@example.org', password: api.PASSWORD },
    }),
  ],
  'DELETE /sessions/current': [ACTORS],
  'GET /me': [ACTORS],
  'PUT /me': [ACTORS, sending({ displayName: 'Sample', loftName: 'Sample', loft: api.LOFT })],
  'PUT /me/password': [
    ACTORS,
    sending({ currentPassword: api.PASSWORD, newPassword: api.PASSWORD }),
  ],
  'GET /me/decisions': [ACTORS, () => ({ query: '?after=0' })],
  'GET /me/loft-health': [ACTORS],
  'GET /me/clubs': [ACTORS],
  'GET /me/races': [ACTORS],
  'GET /me/arrivals': [ACTORS],
  'GET /birds': [ACTORS],
  'POST /birds': [ACTORS, () => ({ body: api.birdBody() })],
  'GET /birds/:birdId': [OWNER],
  'PUT /birds/:birdId': [OWNER, () => ({ body: api.birdBody() })],
  'DELETE /birds/:birdId': [OWNER, ({ spareBird }) => ({ birdId: spareBird.id })],
  'GET /birds/:birdId/history': [OWNER],
  'GET /clubs': [ACTORS],
  'POST /clubs': [ACTORS, sending({ name: 'Sample Club', region: 'Chennai' })],
  'GET /clubs/:clubId': [ACTORS],
  'POST /clubs/:clubId/membership': [ACTORS],
  'DELETE /clubs/:clubId/membership': [ACTORS],
  'GET /clubs/:clubId/members': [ADMIN],
  'POST /clubs/:clubId/members/:userId/approval': [ADMIN, onUser('pending')],
  'POST /clubs/:clubId/members/:userId/rejection': [ADMIN, onUser('pending')],
  'PUT /clubs/:clubId/members/:userId/role': [ADMIN, onUser('rival', { role: 'admin' })],
  'DELETE /clubs/:clubId/members/:userId': [ADMIN, onUser('rival')],
  'POST /clubs/:clubId/invites': [ADMIN, sending({ phone: '98400 12345' })],
  'POST /invites/preview': [ACTORS, inviteToken],
  'POST /invites/acceptance': [ACTORS, inviteToken],
  'GET /clubs/:clubId/standings': [MEMBERS],
  'GET /clubs/:clubId/champions': [MEMBERS],
  'POST /clubs/:clubId/champion-photos': [ADMIN, sending(newPhoto())],
  'POST /clubs/:clubId/champions': [ADMIN, honouring],
  'PUT /champions/:championId': [ADMIN, honouring],
  'DELETE /champions/:championId': [ADMIN],
  'GET /champions/:championId/photo': [MEMBERS],
  'GET /races/:raceId/messages': [MEMBERS],
  'POST /races/:raceId/messages': [MEMBERS, () => ({ body: { id: randomUUID(), text: 'Hello' } })],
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
      startAt: at('07:25'),
      endAt: at('18:00'),
      pauses: [{ from: at('07:30'), to: at('07:40') }],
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
  'GET /races/:raceId/suggestions': [MEMBERS],
  'PUT /keys/:keyId': [ACTORS, ({ phone }) => ({ body: { publicKey: phone.publicKey } })],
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

/** A good call of `route` by the actor `name`, as { method, path, query, body }. Sets the clock. */
export const callOf = (server, world, route, name, changedIds) => {
  const [, needs] = TOUR[route];
  const { body, query = '', time = '08:30', ...given } = needs?.(world, name) ?? {};
  server.set({ fixedTime: at(time) });
  const ids = {
    clubId: world.club.id,
    raceId: world.live.id,
    categoryId: world.live.categories[0].id,
    birdId: world.entries[0].birdId,
    entryId: world.openEntry.id,
    arrivalId: world.waiting.id,
    championId: world.champion.id,
    keyId: randomUUID(),
    ...given,
    ...changedIds,
  };
  const [method, pattern] = route.split(' ');
  return { method, path: pattern.replace(/:(\w+)/g, (_, id) => ids[id]), query, body };
};
