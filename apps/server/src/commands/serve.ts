import { systemClock } from '../infra/clock';
import { connectPostgres } from '../infra/database/postgres';
import { diskStore } from '../infra/file-store';
import { createLog } from '../infra/log';
import { localProvider } from '../infra/payment-provider/local-provider';
import { readEnvironment, ServiceEnvironment, settingsFrom } from '../infra/settings';
import { createServer } from '../server';

/** Starts the real service, and answers with the way to stop it. */
export async function serve(variables: NodeJS.ProcessEnv): Promise<() => Promise<void>> {
  const environment = readEnvironment(ServiceEnvironment, variables);
  const log = createLog('info');
  const engine = await connectPostgres(environment.DATABASE_URL, log);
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
