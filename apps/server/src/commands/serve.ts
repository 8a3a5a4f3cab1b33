import { sql } from 'kysely';
import { systemClock } from '../infra/clock';
import { openPostgres } from '../infra/database/postgres';
import { diskStore } from '../infra/file-store';
import { createLog } from '../infra/log';
import { localProvider } from '../infra/payment-provider/local-provider';
import { readEnvironment, ServiceEnvironment, settingsFrom } from '../infra/settings';
import { StartupError } from '../infra/startup-error';
import { createServer } from '../server';

/** Starts the real service, and answers with the way to stop it. */
export async function serve(variables: NodeJS.ProcessEnv): Promise<() => Promise<void>> {
  const environment = readEnvironment(ServiceEnvironment, variables);
  const log = createLog('info');
  const engine = openPostgres(environment.DATABASE_URL, log);
  await sql`select 1`.execute(engine.db).catch((error: unknown) => {
    throw new StartupError(`DATABASE_URL leads to no usable database (${String(error)}).`);
  });

  const server = await createServer({
    engine,
    log,
    clock: systemClock,
    files: diskStore(environment.FILES_DIR),
    paymentProvider: localProvider(engine.db, systemClock),
    settings: settingsFrom(environment, {
      trial: false,
      https: environment.PUBLIC_URL.startsWith('https:'),
      tokenSecret: environment.TOKEN_SECRET,
    }),
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
  return server.stop;
}
