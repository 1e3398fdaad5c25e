import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../src/app.js';
import { createLogger } from '../src/logger.js';
import { hashToken } from '../src/tokens.js';
import { clientOf, ok, PASSWORD, refused } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';
import { buildWorld, callOf, TOUR } from './support/tour.js';
import { SEAL } from './support/tour/world.js';

const logged = [];
const server = await sharedServer({
  logger: createLogger('debug', { write: (it) => logged.push(it) }),
});

const KNOWN_TO_ADMIN = ['member', 'rival', 'pending'];

const placeOf = ({ loft }) => [loft.lat, loft.lng].map((degrees) => String(degrees).slice(0, 7));
const contactOf = ({ login }) => login.replace('+91', '');

const GIVES_CARDS = /(review|approval|rejection|reversal|credit)$/;

/** Everything that no reply to `viewer` may hold. */
const secretsFrom = ({ actors, approved, waiting, invite }, viewer, route = '') => {
  const secrets = ['scrypt$', 'Hash"', PASSWORD, invite.token, hashToken(invite.token)];
  for (const [name, actor] of Object.entries(actors)) {
    secrets.push(actor.token, hashToken(actor.token));
    if (name === viewer) continue;
    if (viewer !== 'admin' || name !== 'member') secrets.push(...placeOf(actor));
    if (viewer !== 'admin' || !KNOWN_TO_ADMIN.includes(name)) secrets.push(contactOf(actor));
  }
  if (!['admin', 'member'].includes(viewer)) secrets.push(approved.photoKey, waiting.photoKey);
  if (!['admin', 'member', 'rival'].includes(viewer)) secrets.push('Members Only Race');
  if (viewer !== 'admin' || !GIVES_CARDS.test(route)) secrets.push(SEAL);
  return secrets;
};

const assertHoldsNone = (text, secrets, where) =>
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
    where,
  );

test('the tour covers every route that the server registers', () => {
  const registered = server.routes.flatMap(({ method, url }) =>
    [method].flat().map((verb) => `${verb} ${url.replace('/api', '')}`),
  );
  assert.deepEqual(registered.sort(), Object.keys(TOUR).sort());
});

for (const [route, [allowed]] of Object.entries(TOUR)) {
  test(`${route} serves only those who may call it, and leaks nothing`, async () => {
    const world = await buildWorld(server);
    const callers = { ...world.actors, signedOut: clientOf(server) };
    logged.length = 0;
    const statusFor = async (name) => {
      const { method, path, query, body } = callOf(server, world, route, name);
      const reply = await callers[name].call(method, path + query, body);
      assertHoldsNone(JSON.stringify(reply.body), secretsFrom(world, name, route), name);
      return reply.status;
    };

    for (const name of Object.keys(callers).filter((it) => !allowed.includes(it))) {
      const status = await statusFor(name);
      assert.ok((name === 'signedOut' ? [401] : [403, 404]).includes(status), `${name}: ${status}`);
    }
    const statuses = [];
    for (const name of allowed) statuses.push(await statusFor(name));
    // The same call may be wrong for one of them, or too late, but it is never barred.
    assert.ok(
      statuses.every((it) => it < 300 || it === 400 || it === 409),
      statuses.join(),
    );
    assert.ok(
      statuses.some((it) => it < 300),
      statuses.join(),
    );

    assert.ok(logged.length > 0);
    assertHoldsNone(logged.join(''), secretsFrom(world, 'signedOut'), 'the log');
  });
}

test('the leak search finds what an admin is meant to see', async () => {
  const { actors, live, club } = await buildWorld(server);
  const queue = JSON.stringify(await ok(actors.admin.get(`/races/${live.id}/review`)));
  const members = JSON.stringify(await ok(actors.admin.get(`/clubs/${club.id}/members`)));
  assert.ok(placeOf(actors.member).every((degrees) => queue.includes(degrees)));
  assert.ok(queue.includes(SEAL));
  assert.ok(KNOWN_TO_ADMIN.every((name) => members.includes(contactOf(actors[name]))));
});

test('no reply gives a seal to its owner, even one who is an admin', async () => {
  const raceRoutes = Object.keys(TOUR).filter((route) =>
    /race|arrival|entr|bird|\/me\//.test(route),
  );
  const newWorld = async () => {
    const world = await buildWorld(server);
    const { admin, member } = world.actors;
    await ok(admin.put(`/clubs/${world.club.id}/members/${member.id}/role`, { role: 'admin' }));
    return world;
  };
  const unchanged = await newWorld();
  for (const route of raceRoutes) {
    const world = route.startsWith('GET') ? unchanged : await newWorld();
    const { method, path, query, body } = callOf(server, world, route, 'member');
    // A second try of a decision is refused with the card as it stands.
    for (const tried of [1, 2]) {
      const reply = await world.actors.member.call(method, path + query, body);
      assert.ok(tried === 2 || reply.status < 300, `${route}: ${reply.status}`);
      assertHoldsNone(JSON.stringify(reply.body), [SEAL], route);
    }
  }
});

test('a member cannot tell a draft from a race that does not exist', async () => {
  const { actors, draft, club } = await buildWorld(server);
  for (const path of ['', '/messages', '/entries', '/suggestions']) {
    await refused(actors.member.get(`/races/${draft.id}${path}`), 404);
    await ok(actors.admin.get(`/races/${draft.id}${path}`));
  }
  const totalFor = async (user) => (await ok(user.get(`/clubs/${club.id}/races`))).total;
  assert.deepEqual([await totalFor(actors.member), await totalFor(actors.admin)], [5, 6]);
});

test('opening an invite link leaves no token in the log', async () => {
  logged.length = 0;
  await (await fetch(`${server.url}/invite/sample-invite-token`)).text();
  assert.ok(logged.length > 0);
  assertHoldsNone(logged.join(''), ['sample-invite-token']);
});

test('a route that does not declare its access stops the start', async () => {
  const app = buildApp(server.context);
  // Takes the declaration off before the guard looks for it.
  app.addHook('onRoute', (route) => {
    if (route.url === '/api/me/loft-health') delete route.access;
  });
  await assert.rejects(app.ready(), /GET \/api\/me\/loft-health does not declare its access/);
});
