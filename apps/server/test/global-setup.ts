import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPglite } from '../src/infra/database/pglite';

/** Creating a PGlite database takes seconds, so each test file starts from a copy of an empty one. */
export default async function setUp({ provide }) {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = await mkdtemp(join(tmpdir(), 'vigie-test-'));
  const engine = await openPglite({});
  const copy = await engine.pglite.dumpDataDir('none');
  await engine.close();
  await writeFile(join(folder, 'empty.tar'), Buffer.from(await copy.arrayBuffer()));
  provide('emptyDatabase', join(folder, 'empty.tar'));
  return () => rm(folder, { recursive: true });
}
