import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '#rules';
import { createLogger } from '../src/logger.js';
import { ok, refused } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';
import { buildWorld, callOf, TOUR } from './support/tour.js';

const failures = [];
const server = await sharedServer({
  logger: createLogger('error', { write: (it) => failures.push(it) }),
});

const RUNS = { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 25), endOnFailure: true };

const ODD_VALUES = [
  ...[undefined, null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [null], [[]], {}],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', "'", '${path}', '9'.repeat(400), 'constructor'],
  ...[{ toString: 1, valueOf: 1 }, [{ toString: 1 }], { length: 1e9 }, { lat: '1', lng: {} }],
  '00000000-0000-4000-8000-000000000000',
];
const QUERY_NAMES =
  'limit offset search after before from to state size raceId arrivalId constructor';
const ODD_TEXTS = ['', '-1', '1.5', '1e3', '2147483648', '9'.repeat(30), '%00', '%25', '%ff', 'a'];
const BROKEN_BODIES = ['{', '{"__proto__":{}}', '\0', `${'['.repeat(9999)}${']'.repeat(9999)}`];
const CONTENT_TYPES = [
  ...['application/json', 'text/plain', 'image/jpeg', ';'],
  ...['multipart/form-data', 'multipart/form-data; boundary=x'],
];

const pathsIn = (value) =>
  value && typeof value === 'object' && !Buffer.isBuffer(value)
    ? [[], ...Object.keys(value).flatMap((key) => pathsIn(value[key]).map((it) => [key, ...it]))]
    : [[]];

const replaceAt = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(structuredClone(value), { [key]: replaceAt(value[key], rest, replacement) });

const assertHandled = ({ status, body }, sent) => {
  const detail = `${status} for ${JSON.stringify(sent)?.slice(0, 500)}: ${failures.at(-1)}`;
  assert.ok(status < 500, detail);
  if (status >= 400) assert.equal(typeof body.error.message, 'string', detail);
};

for (const [route, [[name]]] of Object.entries(TOUR)) {
  const ids = route.match(/(?<=:)\w+/g) ?? [];
  if (route.startsWith('HEAD')) continue;

  test(`no malformed call to ${route} gives a 500`, async () => {
    const world = await buildWorld(server);
    const caller = world.actors[name];
    const { method, path, body } = callOf(server, world, route, name);
    const attempt = async (to, sent) =>
      assertHandled(await caller.call(method, to, sent), [to, sent]);

    for (const id of ids) {
      for (const text of [...ODD_TEXTS, 'f'.repeat(200), ODD_VALUES.at(-1)]) {
        await attempt(callOf(server, world, route, name, { [id]: text }).path, body);
      }
    }

    if (method === 'GET') {
      const pair = fc.tuple(
        fc.constantFrom(...QUERY_NAMES.split(' ')),
        fc.constantFrom(...ODD_TEXTS),
      );
      const queries = fc.array(
        pair.map((it) => it.join('=')),
        { minLength: 1, maxLength: 4 },
      );
      return fc.assert(
        fc.asyncProperty(queries, (it) => attempt(`${path}?${it.join('&')}`)),
        RUNS,
      );
    }

    for (const type of CONTENT_TYPES) {
      for (const text of BROKEN_BODIES) {
        const headers = { authorization: `Bearer ${caller.token}`, 'content-type': type };
        const reply = await fetch(`${server.url}/api${path}`, { method, headers, body: text });
        const answer = await reply.text();
        assertHandled({ status: reply.status, body: answer && JSON.parse(answer) }, [type, text]);
      }
    }
    if (body === undefined) return;

    const places = pathsIn(body);
    for (const place of places) {
      for (const value of ODD_VALUES) await attempt(path, replaceAt(body, place, value));
    }
    const changes = fc.tuple(fc.constantFrom(...places), fc.jsonValue({ stringUnit: 'binary' }));
    const changed = changes.map((change) => replaceAt(body, ...change));
    await fc.assert(
      fc.asyncProperty(changed, (sent) => attempt(path, sent)),
      RUNS,
    );
  });
}

test('every list is paged, up to the largest page', async () => {
  const world = await buildWorld(server);
  let lists = 0;
  for (const [route, [allowed]] of Object.entries(TOUR)) {
    if (!route.startsWith('GET') || route === 'GET /me/decisions') continue;
    const name = allowed.includes('member') ? 'member' : 'admin';
    const { path } = callOf(server, world, route, name);
    const get = (query) => world.actors[name].get(`${path}?${query}`);
    const whole = await ok(get(`limit=${LIMITS.pageSize}`));
    assert.ok(!Array.isArray(whole), route);
    if (!whole.items) continue;
    lists += 1;
    assert.ok((await refused(get(`limit=${LIMITS.pageSize + 1}`), 400)).fields.limit, route);
    if (whole.total === undefined) continue;
    const second = await ok(get('limit=1&offset=1'));
    assert.deepEqual([second.items, second.total], [whole.items.slice(1, 2), whole.total], route);
  }
  assert.equal(lists, 20);
});
