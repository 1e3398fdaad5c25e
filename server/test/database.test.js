import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { lockRow, openDatabase, prepared } from '../src/db/index.js';
import { freshDatabase } from './support/database.js';
import { scratchFolder } from './support/scratch.js';

const emptyPlace = async (t) => {
  const { url, drop } = await freshDatabase();
  t.after(drop);
  return { url, file: join(await scratchFolder(t), 'test.sqlite') };
};

const using = async (place, work) => {
  const db = await openDatabase(place);
  await work(db).finally(() => db.destroy());
};

const addUser = (trx, id, passwordHash = '') =>
  trx.insertInto('users').values({ id, passwordHash, createdAt: 0 }).execute();

const userIds = async (db) =>
  (await db.selectFrom('users').select('id').orderBy('id').execute()).map(({ id }) => id);

test('a write that fails undoes only its own work', async (t) =>
  using(await emptyPlace(t), async (db) => {
    const write = (id) =>
      db.write(async (trx) => {
        await addUser(trx, id);
        if (id === 'b') throw new Error('Refused');
        return id;
      });
    const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(write));
    assert.deepEqual(
      outcomes.map(({ value, reason }) => value ?? reason.message),
      ['a', 'Refused', 'c'],
    );
    assert.deepEqual(await userIds(db), ['a', 'c']);
  }));

test('no read sees a row that is not committed', async (t) =>
  using(await emptyPlace(t), async (db) => {
    let reading;
    const writing = db.write(async (trx) => {
      await addUser(trx, 'a');
      reading = userIds(db);
      await nextTurn();
      throw new Error('Refused');
    });
    await assert.rejects(writing, /Refused/);
    assert.deepEqual(await reading, []);
  }));

test('a locked row is changed by one write at a time', async (t) =>
  using(await emptyPlace(t), async (db) => {
    await db.write((trx) => addUser(trx, 'a'));
    const count = () =>
      db.write(async (trx) => {
        const createdAt = (await lockRow(trx, 'users', 'a')).createdAt + 1;
        await trx.updateTable('users').set({ createdAt }).execute();
        return createdAt;
      });
    assert.equal(Math.max(...(await Promise.all(Array.from({ length: 450 }, count)))), 450);
  }));

test('when SQLite fills up, exactly the writes that were acknowledged are kept', async (t) =>
  using({ file: (await emptyPlace(t)).file }, async (db) => {
    const setting = async (name) => (await sql.raw(`pragma ${name}`).execute(db)).rows[0];
    assert.deepEqual(await setting('synchronous'), { synchronous: 2 });
    await setting(`max_page_count = ${(await setting('page_count')).page_count + 5}`);
    const sizes = { a: 1, b: 1_000_000, c: 1 };
    const write = (id) => db.write((trx) => addUser(trx, id, 'x'.repeat(sizes[id])).then(() => id));
    const outcomes = await Promise.allSettled(Object.keys(sizes).map(write));
    assert.equal(outcomes[1].reason.code, 'SQLITE_FULL');
    assert.deepEqual(
      await userIds(db),
      outcomes.flatMap(({ value }) => value ?? []),
    );
    await db.write((trx) => addUser(trx, 'd'));
  }));

test('several processes can start on one empty database at once', async (t) => {
  const place = await emptyPlace(t);
  const script = `
    import { openDatabase } from '${new URL('../src/db/index.js', import.meta.url)}';
    await (await openDatabase(${JSON.stringify(place)})).destroy();`;
  const start = () => promisify(execFile)(process.execPath, ['--input-type=module', '-e', script]);
  await Promise.all([start(), start(), start()]);
  await using(place, async (db) => assert.deepEqual(await userIds(db), []));
});

test('a database from a newer release is refused', async (t) => {
  const place = await emptyPlace(t);
  const upgrade = (trx) => trx.insertInto('migrations').values({ version: 999 }).execute();
  await using(place, (db) => db.write(upgrade));
  await assert.rejects(openDatabase(place), /from a newer release/);
});

test('a prepared query refuses a missing value', () =>
  using({}, async (db) => {
    const find = prepared((from, { id }) =>
      from.selectFrom('users').where('id', '=', id).select('id'),
    );
    assert.deepEqual(await find(db, { id: null }), []);
    await assert.rejects(find(db, { userId: 'a' }), /needs id/);
  }));

test('an urgent write goes first, and slow writes let other work in between', () =>
  using({}, async (db) => {
    const order = [];
    const slowly = (name) => async () => {
      for (const until = performance.now() + 15; performance.now() < until;);
      if (order.push(name) === 1) setImmediate(() => db.write(slowly('urgent'), { urgent: true }));
    };
    await Promise.all(['a', 'b', 'c'].map((name) => db.write(slowly(name))));
    assert.deepEqual(order, ['a', 'urgent', 'b', 'c']);
  }));

test(
  'a PostgreSQL write that freezes loses its lock, and holds up no other row',
  { skip: !process.env.TEST_DATABASE_URL, timeout: 60_000 },
  async (t) =>
    using(await emptyPlace(t), async (db) => {
      await db.write((trx) => addUser(trx, 'a'));
      const [events, order] = [new EventEmitter(), []];
      const frozen = db.write(async (trx) => {
        await lockRow(trx, 'users', 'a');
        events.emit('locked');
        await once(events, 'thaw');
        await addUser(trx, 'never');
      });
      await once(events, 'locked');
      const waiters = Array.from({ length: 15 }, () =>
        db.write((trx) => lockRow(trx, 'users', 'a')).then(() => order.push('same row')),
      );
      await db.write((trx) => addUser(trx, 'b')).then(() => order.push('other row'));
      await Promise.all(waiters);
      events.emit('thaw');
      await assert.rejects(frozen);
      assert.deepEqual([order[0], await userIds(db)], ['other row', ['a', 'b']]);
    }),
);
