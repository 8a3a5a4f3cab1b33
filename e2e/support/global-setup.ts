import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTrial } from './trial';

/** Seeds the trial once. Each test runs its own server on a copy. */
export default async function setUp() {
  const folder = await mkdtemp(join(tmpdir(), 'vigie-e2e-'));
  process.env.SEEDED_TRIAL = join(folder, 'seeded');
  await (await startTrial(process.env.SEEDED_TRIAL)).stop();
  return () => rm(folder, { recursive: true });
}
