import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { decodeRecord, encodeRecord } from '#rules';
import { openDatabase, SQLITE_FILE } from '../src/db/index.js';
import { auditRace } from '../src/features/audit/service.js';
import { importPublicKey, signatureVerifies } from '../src/signing/verify.js';
import { at, clientOf, ok, PASSWORD } from './support/api.js';
import { flagNames, resultsPath } from './support/arrivals.js';
import { startCommand } from './support/command.js';
import { withData } from './support/crowd.js';
import { scratchFolder } from './support/scratch.js';

// Clubs hold data in these formats. If a test here fails, add a migration or a new format; never
// change a sample.

const SAMPLES = join(import.meta.dirname, 'samples');

const sampleData = async (t) => {
  const folder = await scratchFolder(t);
  await cp(join(SAMPLES, 'database-1'), folder, { recursive: true });
  const script = await readFile(join(folder, 'database.sql'), 'utf8');
  new Database(join(folder, SQLITE_FILE)).exec(script).close();
  return { DATA_DIR: folder };
};

test('a record of format 1 verifies, and is written the same way today', async () => {
  const sample = JSON.parse(await readFile(join(SAMPLES, 'record-1.json')));
  assert.ok(signatureVerifies(importPublicKey(sample.publicKey), sample));
  const fields = decodeRecord(sample.record);
  assert.equal(fields.ntpTime, at('08:20'));
  assert.equal(encodeRecord(fields), sample.record);
});

test('the verifier in the docs runs as it stands', async () => {
  const page = await readFile(new URL('../../docs/record.md', import.meta.url), 'utf8');
  const [, input] = /```js\n(.*?)```/s.exec(page);
  assert.equal(
    String(execFileSync(process.execPath, ['--input-type=module'], { input })),
    'true\n',
  );
});

test('a database of format 1 still signs in, shows its result and passes the audit', async (t) => {
  const settings = await sampleData(t);
  const { login, ...race } = await withData(settings, async (context) => {
    const { rows } = await sql`
      select "raceId" as id, "categoryId", email as login
      from entries join users on users.id = "userId"`.execute(context.db);
    const { arrivals, photos, differences } = await auditRace(context, rows[0].id);
    assert.deepEqual([arrivals, photos, differences], [3, 3, []]);
    return rows[0];
  });
  const server = await startCommand('serve', settings);
  try {
    const { token } = await ok(clientOf(server).post('/sessions', { login, password: PASSWORD }));
    const path = resultsPath(race, { id: race.categoryId });
    const { items } = await ok(clientOf(server, token).get(path));
    assert.deepEqual(
      items.map((row) => [row.velocityMpm, ...flagNames(row)]),
      [[1250], [1000, 'far from loft']],
    );
  } finally {
    await server.stop();
  }
});

test('a database of format 1, once opened, has the tables of a new one', async (t) => {
  const schemaOf = async (place) => {
    const db = await openDatabase(place);
    const query = db.selectFrom('sqlite_schema').select(['name', 'sql']).orderBy('name');
    return query.execute().finally(() => db.destroy());
  };
  const { DATA_DIR } = await sampleData(t);
  assert.deepEqual(await schemaOf({ file: join(DATA_DIR, SQLITE_FILE) }), await schemaOf());
});
