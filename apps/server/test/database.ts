import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import pg from 'pg';
import { inject } from 'vitest';
import { openPglite } from '../src/infra/database/pglite';
import { connectPostgres } from '../src/infra/database/postgres';

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** The address of a new, empty database on the PostgreSQL of `npm run test:postgres`. */
export async function newPostgresDatabase() {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new pg.Client(url.href);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  url.pathname = name;
  return url.href;
}

export async function newDatabase(log) {
  if (!onPostgres)
    return { engine: await openPglite({ loadDataDir: await openAsBlob(inject('emptyDatabase')) }) };
  const databaseUrl = await newPostgresDatabase();
  return { databaseUrl, engine: await connectPostgres(databaseUrl, log) };
}
