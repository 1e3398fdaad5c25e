import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { openDatabase } from '../src/db/index.js';
import { auditRace } from '../src/features/audit/service.js';
import { backUp } from '../src/features/backup/service.js';
import { openPhotoStore } from '../src/photos/store.js';
import { raceDay } from './support/arrivals.js';
import { scratchFolder } from './support/scratch.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

/** Into a new PostgreSQL database, which goes when the test ends. */
const restoreDump = async (t, file) => {
  const name = `restored_${process.pid}`;
  await sql`create database ${sql.id(name)}`.execute(server.context.db);
  t.after(() => sql`drop database ${sql.id(name)} with (force)`.execute(server.context.db));
  const url = Object.assign(new URL(server.context.databaseUrl), { pathname: name }).href;
  await promisify(execFile)('pg_restore', ['--clean', '--if-exists', `--dbname=${url}`, file]);
  return url;
};

const restore = async (t, folder, file) => {
  const isDump = server.context.db.engine === 'postgres';
  const db = await openDatabase(isDump ? { url: await restoreDump(t, file) } : { file });
  return { db, photos: await openPhotoStore(join(folder, 'photos')) };
};

test('a backup made during a live race holds all that came before, and passes the audit', async (t) => {
  const day = await raceDay(server);
  const entries = await Promise.all(Array.from({ length: 40 }, () => day.enter()));
  const placeAll = async (some) => {
    for (const entry of some) await day.place(entry, '08:20');
  };
  await placeAll(entries.slice(0, 10));

  const folder = await scratchFolder(t);
  const racing = placeAll(entries.slice(10));
  const { database } = await backUp(server.context, folder);
  await racing;

  const restored = await restore(t, folder, database);
  const report = await auditRace(restored, day.race.id).finally(() => restored.db.destroy());
  assert.deepEqual(report.differences, []);
  assert.ok(report.arrivals >= 10 && report.photos >= 10);
});

test('a backup never writes over another', async (t) => {
  const folder = await scratchFolder(t);
  await backUp(server.context, folder);
  const before = await readdir(folder);
  await assert.rejects(backUp(server.context, folder), /is not empty/);
  assert.deepEqual(await readdir(folder), before);
});
