// The real server, in a process of its own, which kills itself at the step that it is told.
import { once } from 'node:events';
import { systemClock } from '../src/infra/clock';
import { connectPostgres } from '../src/infra/database/postgres';
import { diskStore } from '../src/infra/file-store';
import { createLog } from '../src/infra/log';
import { localProvider } from '../src/infra/payment-provider/local-provider';
import { createServer } from '../src/server';

const [{ databaseUrl, settings, folder, dieAtStep }] = await once(process, 'message');
let stepsLeft = Infinity;

/** A step is the building of a query or the arrival of its answer, ours or the provider's. */
function step(value) {
  if (stepsLeft-- === 0) process.kill(process.pid, 'SIGKILL');
  return value;
}

const log = createLog('error');
const plain = await connectPostgres(databaseUrl, log);
const db = plain.db.withPlugin({
  transformQuery: ({ node }) => step(node),
  transformResult: async ({ result }) => step(result),
});
const parts = {
  log,
  settings,
  clock: systemClock,
  files: diskStore(folder),
  paymentProvider: localProvider(db, systemClock),
};
const server = await createServer({ ...parts, engine: { ...plain, db } });

// What the last one left undone, as the sweep would find it within a minute.
await server.runSweeps();
await server.finishJobs();
const port = await server.listen({ host: '127.0.0.1', port: 0 });
stepsLeft = dieAtStep;
process.send({ url: `http://127.0.0.1:${port}` });

await once(process, 'message');
await server.finishJobs();
process.send({ steps: dieAtStep - stepsLeft });
