// Runs Vitest, with the arguments given, on a PostgreSQL of its own, which is gone afterwards.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** Debian keeps the server's programs off the PATH. */
const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().reverse() : [];
const binaries = [
  ...versions.map((version) => join(DEBIAN, version, 'bin')),
  ...(process.env.PATH ?? '').split(delimiter),
].find((folder) => existsSync(join(folder, 'initdb')));
if (!binaries) throw new Error('Install PostgreSQL 15 or later, and put its initdb on the PATH.');

// PostgreSQL refuses to run as root.
const NOBODY = 65_534;
const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : null;
const folder = mkdtempSync(join(tmpdir(), 'vigie-postgres-'));
if (user) chownSync(folder, user.uid, user.gid);

const run = (program: string, ...args: string[]): void => {
  const options = { ...user, cwd: folder };
  execFileSync(join(binaries, program), ['-D', 'data', ...args], {
    ...options,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};

run('initdb', '--username=vigie', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
// A socket in a private folder: no port to collide on, and nobody else can connect.
run('pg_ctl', 'start', '-l', 'log', '-o', `-h '' -k ${folder} -c fsync=off -c max_connections=200`);
// Ctrl-C still ends the tests, and this process lives on to clean up.
process.on('SIGINT', () => undefined);
try {
  const TEST_DATABASE_URL = `postgres://vigie@localhost/postgres?host=${folder}`;
  const tests = spawnSync('vitest', ['run', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL },
  });
  process.exitCode = tests.status ?? 1;
} finally {
  run('pg_ctl', 'stop', '-m', 'immediate');
  rmSync(folder, { recursive: true });
}
