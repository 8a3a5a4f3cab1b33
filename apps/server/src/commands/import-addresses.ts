import { resolve } from 'node:path';
import { claimDatabase, migrate } from '../infra/database/migrate';
import { connectPostgres } from '../infra/database/postgres';
import { openTrialFolder } from '../infra/database/trial-folder';
import { createLog } from '../infra/log';
import { readEnvironment, TrialEnvironment } from '../infra/settings';
import { StartupError } from '../infra/startup-error';
import { importAddresses } from '../modules/places';

const REPORT_EVERY = 50_000;

/** Into the real service's database if `DATABASE_URL` is set, and else into the trial's. */
export async function importAddressFiles(
  variables: NodeJS.ProcessEnv,
  files: readonly string[],
): Promise<null> {
  if (files.length === 0)
    throw new StartupError('Name at least one file, such as adresses-75.csv.gz.');
  const { DATABASE_URL: url } = variables;
  const engine = url
    ? await connectPostgres(url, createLog('error'))
    : (await openTrialFolder(resolve(readEnvironment(TrialEnvironment, variables).DATA_DIR)))
        .engine;

  try {
    await migrate(engine.db);
    await claimDatabase(engine.db, url ? 'real' : 'trial');
    for (const file of files) {
      const { addresses, skipped } = await importAddresses(
        engine.db,
        file,
        ({ addresses: read }) => {
          if (read > 0 && read % REPORT_EVERY === 0) console.error(`${file}: ${read} read…`);
        },
      );
      const unknown =
        skipped > 0
          ? `, and ${skipped} left out, as their communes are unknown or have merged`
          : '';
      console.log(`${file}: ${addresses} addresses loaded${unknown}.`);
    }
  } finally {
    await engine.close();
  }
  return null;
}
