import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

const run = async (statement) => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A fresh PostgreSQL schema when TEST_DATABASE_URL is set. Otherwise `url` is undefined. */
export const freshDatabase = async () => {
  if (!TEST_DATABASE_URL) return { url: undefined, drop: async () => {} };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create schema ${schema}`);
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return { url: url.href, drop: () => run(`drop schema ${schema} cascade`) };
};
