import type { Logger } from 'pino';
import { BROADCAST_CHANNEL, type Broadcast } from './infra/broadcast';
import type { Clock } from './infra/clock';
import type { Context } from './infra/context';
import { createContext } from './infra/create-context';
import type { Engine } from './infra/database/engine';
import { claimDatabase, migrate } from './infra/database/migrate';
import type { FileStore } from './infra/file-store';
import { createApp } from './infra/http/create-app';
import { forgetOldKeys } from './infra/http/idempotency';
import type { Module, Route } from './infra/http/route';
import { JobQueue } from './infra/jobs';
import type { PaymentProvider } from './infra/payment-provider/provider';
import type { Settings } from './infra/settings';
import { Sockets } from './infra/sockets';
import { accounts } from './modules/accounts';
import { bookings } from './modules/bookings';
import { cards } from './modules/cards';
import { earnings } from './modules/earnings';
import { files } from './modules/files';
import { guarantees } from './modules/guarantees';
import { inspections } from './modules/inspections';
import { invoices } from './modules/invoices';
import { notifications } from './modules/notifications';
import { payments, pursue } from './modules/payments';
import { places } from './modules/places';
import { reports } from './modules/reports';
import { reviews } from './modules/reviews';
import { service } from './modules/service';
import { specialists } from './modules/specialists';

const MODULES: readonly Module[] = [
  accounts,
  bookings,
  cards,
  earnings,
  files,
  guarantees,
  inspections,
  invoices,
  notifications,
  payments,
  places,
  reports,
  reviews,
  service,
  specialists,
];

export interface ServerParts {
  engine: Engine;
  clock: Clock;
  log: Logger;
  settings: Settings;
  files: FileStore;
  paymentProvider: PaymentProvider;
}

export interface Server {
  ctx: Context;
  /** Runs the scheduled sweeps now, instead of at their next turn. */
  runSweeps: () => Promise<void>;
  /** Waits until no job is due or running. */
  finishJobs: () => Promise<void>;
  /** Answers with the port, which the system picks when given 0. */
  listen: (address: { host: string; port: number }, more?: readonly Route[]) => Promise<number>;
  /** Finishes the requests and jobs in hand, then closes the database. Safe to call again. */
  stop: () => Promise<void>;
}

export async function createServer({ engine, ...parts }: ServerParts): Promise<Server> {
  await migrate(engine.db);
  await claimDatabase(engine.db, parts.settings.trial ? 'trial' : 'real');

  const jobs = [forgetOldKeys, ...MODULES.flatMap((module) => module.jobs ?? [])];
  const queue = new JobQueue(engine, jobs, parts.log);
  const ctx = createContext({ ...parts, db: engine.db }, queue);
  const sockets = new Sockets(ctx);

  await engine.listen(BROADCAST_CHANNEL, {
    onMessage: (payload) => {
      const message = JSON.parse(payload) as Broadcast;
      if ('revokedSession' in message) ctx.tokens.revoke(message.revokedSession);
      sockets.deliver(message);
    },
    onConnect: async () => {
      await ctx.tokens.loadRevocations(ctx.db);
      sockets.dropAll();
    },
  });
  await queue.start(ctx);
  const stopHearing = ctx.paymentProvider.onNews((key) => void pursue(ctx, key));

  let app: Awaited<ReturnType<typeof createApp>> | undefined;
  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    stopHearing();
    await app?.close();
    await queue.stop();
    await engine.close();
  }

  return {
    ctx,
    runSweeps: () => queue.runSweeps(ctx),
    finishJobs: () => queue.finish(),
    listen: async (address, more = []) => {
      const routes = [...MODULES.flatMap((module) => module.routes ?? []), ...more];
      for (const module of MODULES) module.warmUp?.();
      app = await createApp(ctx, routes, sockets);
      return Number(new URL(await app.listen(address)).port);
    },
    stop: () => (stopping ??= stop()),
  };
}
