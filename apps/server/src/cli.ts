import { demo } from './commands/demo';
import { importAddressFiles } from './commands/import-addresses';
import { serve } from './commands/serve';
import { StartupError } from './infra/startup-error';

/** One that keeps running answers with the way to stop it. */
type Command = (
  variables: NodeJS.ProcessEnv,
  args: string[],
) => Promise<(() => Promise<void>) | null>;

const COMMANDS = new Map<string, Command>([
  ['demo', demo],
  ['serve', serve],
  ['import-addresses', importAddressFiles],
]);

const USAGE = `Usage: vigie <command>

  demo                     the trial: an embedded database with sample data, on this computer only
  serve                    the real service, on PostgreSQL
  import-addresses FILE…   load the official address files, for streets and house numbers`;

function explain(error: unknown): unknown {
  if (error instanceof StartupError) return error.message;
  const { code, port } = error as { code?: string; port?: number };
  return code === 'EADDRINUSE' ? `Port ${String(port)} is taken. Set PORT to another.` : error;
}

try {
  const command = COMMANDS.get(process.argv[2] ?? '');
  if (!command) throw new StartupError(USAGE);
  const stop = await command(process.env, process.argv.slice(3));
  if (!stop) process.exit(0);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stop().then(() => process.exit(0)));
  }
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
