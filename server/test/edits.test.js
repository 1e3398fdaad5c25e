import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { birdBody, createClub, LIBERATION, LOFT, ok, refused, signUp } from './support/api.js';
import { newPhoto } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

// Each gives a new user's list, a body for it, and where to edit one of its records.
const LISTS = {
  bird: async () => ({
    user: await signUp(server),
    list: '/birds',
    body: birdBody(),
    pathOf: ({ id }) => `/birds/${id}`,
    changes: [{ damRing: 'DAM-1' }, { colour: 'Mealy' }],
  }),
  champion: async () => {
    const user = await signUp(server);
    const club = `/clubs/${(await createClub(user)).id}`;
    const { photoKey } = await ok(user.post(`${club}/champion-photos`, newPhoto()));
    return {
      user,
      list: `${club}/champions`,
      body: { fancierName: 'Sample', achievement: 'First', photoKey },
      pathOf: ({ id }) => `/champions/${id}`,
      changes: [{ achievement: 'Ace' }, { fancierName: 'Sample Two' }],
    };
  },
};

const stored = (begin) => async () => {
  const { user, list, body, pathOf, changes } = await begin();
  const opened = await ok(user.post(list, body));
  const read = async () => (await ok(user.get(list))).items[0];
  return { put: (edit) => user.put(pathOf(opened), edit), read, changes };
};

const RECORDS = {
  bird: stored(LISTS.bird),
  champion: stored(LISTS.champion),
  profile: async () => {
    const user = await signUp(server, { loft: LOFT });
    return {
      put: (edit) => user.put('/me', edit),
      read: () => ok(user.get('/me')),
      changes: [{ loft: LIBERATION }, { displayName: 'Sample Two' }],
    };
  },
};

for (const [thing, begin] of Object.entries(RECORDS)) {
  test(`an old form cannot overwrite a newer ${thing}`, async () => {
    const { put, read, changes } = await begin();
    const [theirs, mine] = changes;
    const opened = await read();
    const newer = await ok(put({ ...opened, ...theirs }));
    assert.deepEqual(await ok(put({ ...opened, ...theirs })), newer, 'a retry succeeds');

    const { code, current } = await refused(put({ ...opened, ...mine }), 409);
    assert.deepEqual([code, current, await read()], ['stale', newer, newer]);

    const both = await ok(put({ ...current, ...mine }));
    assert.deepEqual(both, { ...opened, ...theirs, ...mine, version: both.version });
    assert.deepEqual(await ok(put({ ...opened, version: undefined })), opened);
  });

  test(`of two edits of a ${thing} at once, one is refused`, async () => {
    const { put, read, changes } = await begin();
    const opened = await read();
    const replies = await Promise.all(changes.map((change) => put({ ...opened, ...change })));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });
}

for (const [thing, begin] of Object.entries(LISTS)) {
  test(`a retried ${thing} is made once, and undoes no later edit`, async () => {
    const { user, list, body, pathOf, changes } = await begin();
    const id = randomUUID();
    const send = () => ok(user.post(list, { ...body, id }));
    const [made, again] = await Promise.all([send(), send()]);
    assert.deepEqual([made.id, again], [id, made]);

    const edited = await ok(user.put(pathOf(made), { ...made, ...changes[0] }));
    assert.deepEqual(await send(), edited);
    assert.deepEqual((await ok(user.get(list))).items, [edited]);
  });

  test(`the id of someone else's ${thing} is refused, and shows nothing of it`, async () => {
    const [owner, other] = [await begin(), await begin()];
    const made = await ok(owner.user.post(owner.list, owner.body));
    const send = (id) => other.user.post(other.list, { ...other.body, id });
    assert.deepEqual(await refused(send(made.id), 409), {
      code: 'conflict',
      message: 'That id is taken. Send a new one.',
    });
    assert.ok((await refused(send('seven'), 400)).fields.id);
    assert.deepEqual((await ok(owner.user.get(owner.list))).items, [made]);
  });
}
