import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient, SOCKET_PATH } from '@vigie/api';
import { HOUR_MS } from '@vigie/domain';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import WebSocket from 'ws';
import { AdjustableClock } from '../src/infra/clock';
import { diskStore } from '../src/infra/file-store';
import { createLog } from '../src/infra/log';
import { localProvider } from '../src/infra/payment-provider/local-provider';
import { readEnvironment, settingsFrom, TrialEnvironment } from '../src/infra/settings';
import { createServer } from '../src/server';
import { newDatabase } from './database';

const WEDNESDAY_MORNING = new Date('2027-01-06T06:00:00Z');

export function clientFor(baseUrl, accessToken = () => null) {
  return createClient({ baseUrl, accessToken, newIdempotencyKey: randomUUID });
}

/**
 * The real service on a database of its own, for the tests of one file. Only the clock is not
 * real, and each test starts on the same Wednesday morning.
 */
export function useServer(environment = {}) {
  const clock = new AdjustableClock();
  const logs = [];
  const vigie = {
    clock,
    logs,
    /** Moves the clock on, and runs all that falls due. */
    async wait(hours) {
      clock.offsetMs += hours * HOUR_MS;
      await vigie.server.runSweeps();
      await vigie.server.finishJobs();
    },
    async connect(accessToken) {
      const socket = new WebSocket(vigie.url.replace('http', 'ws') + SOCKET_PATH);
      const events = [];
      const closed = once(socket, 'close').then(([code]) => code);
      socket.on('message', (frame) => events.push(JSON.parse(frame)));
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'hello', accessToken }));
      await Promise.race([once(socket, 'message'), closed]);
      return { events, closed, socket };
    },
  };

  beforeAll(async () => {
    const log = createLog('info', { write: (line) => logs.push(line) });
    vigie.folder = await mkdtemp(join(tmpdir(), 'vigie-files-'));
    const { engine, databaseUrl } = await newDatabase(log);
    const settings = settingsFrom(
      readEnvironment(TrialEnvironment, { RATE_LIMIT_FACTOR: '100', ...environment }),
      { trial: false, https: false, tokenSecret: randomUUID() },
    );
    const paymentProvider = localProvider(engine.db, clock);
    const server = await createServer({
      engine,
      files: diskStore(vigie.folder),
      clock,
      log,
      settings,
      paymentProvider,
    });
    const url = `http://127.0.0.1:${await server.listen({ host: '127.0.0.1', port: 0 })}`;
    Object.assign(vigie, {
      server,
      url,
      databaseUrl,
      ctx: server.ctx,
      db: engine.db,
      anyone: clientFor(url),
    });
  });
  beforeEach(() => clock.set(WEDNESDAY_MORNING));
  afterAll(async () => {
    await vigie.server.stop();
    await rm(vigie.folder, { recursive: true });
  });
  return vigie;
}
