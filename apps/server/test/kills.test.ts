import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectPostgres } from '../src/infra/database/postgres';
import { onPostgres } from './database';
import { clientFor, useServer } from './harness';
import { addSpecialist } from './people';
import { bookingAt } from './story';

const KILLS = Number(process.env.KILLS ?? 5);
const NEVER = 1e9;

describe.runIf(onPostgres)('a server that is killed in the middle of a charge', () => {
  const vigie = useServer({ RATE_LIMIT_FACTOR: '10000' });

  it(
    `${KILLS} times over, never charges twice, loses a payment or leaves a gap`,
    async () => {
      vigie.clock.offsetMs = 0;
      const specialists = [await addSpecialist(vigie), await addSpecialist(vigie)];
      const stories = [];
      for (let at = 0; at <= KILLS; at++)
        stories.push(await bookingAt(vigie, 'priced', { specialist: specialists[at % 2] }));
      await vigie.server.stop();

      const unanswered = new Map();
      /** Starts a server, sends what got no answer from the last, then confirms one more price. */
      async function live(story, dieAtStep) {
        const child = fork(new URL('doomed-server.ts', import.meta.url), {
          execArgv: ['--import', 'tsx'],
        });
        const died = once(child, 'exit');
        child.send({
          databaseUrl: vigie.databaseUrl,
          settings: vigie.ctx.settings,
          folder: vigie.folder,
          dieAtStep,
        });
        const [{ url }] = await once(child, 'message');

        if (story) unanswered.set(story, randomUUID());
        for (const [waiting, idempotencyKey] of story
          ? [[story, unanswered.get(story)]]
          : unanswered) {
          const seen = { ...waiting.one, negotiatedCents: 9200_00, feeCents: 80_00 };
          await clientFor(url, waiting.buyer.token)
            .confirmPrice(seen, { idempotencyKey })
            .then(
              () => unanswered.delete(waiting),
              () => undefined,
            );
        }
        child.send('finish', () => undefined);
        const [{ steps } = {}] = await Promise.race([once(child, 'message'), died.then(() => [])]);
        child.kill('SIGKILL');
        await died;
        return steps;
      }

      const [measured, ...doomed] = stories;
      const steps = await live(measured, NEVER);
      let killed = 0;
      for (const [at, story] of doomed.entries()) {
        if ((await live(story, Math.floor((at * steps) / KILLS))) === undefined) killed++;
      }
      await live(null, NEVER);
      console.log(`A charge has ${steps} steps; the server died inside ${killed} of ${KILLS}.`);
      expect(killed).toBeGreaterThanOrEqual(KILLS / 2);

      const { db, close } = await connectPostgres(vigie.databaseUrl, vigie.ctx.log);
      onTestFinished(close);
      const all = (table) => db.selectFrom(table).selectAll().execute();
      const each = (value) => stories.map(() => value);
      const ledger = await all('localProviderLedger');
      expect((await all('bookings')).map(({ status }) => status)).toEqual(each('closed'));
      expect(
        ledger.filter(({ kind }) => kind === 'charge').map(({ amountCents }) => amountCents),
      ).toEqual(each(80_00));
      expect(
        ledger.filter(({ kind }) => kind === 'transfer').map(({ outcome }) => outcome.status),
      ).toEqual(each('succeeded'));

      const invoices = (await all('invoices')).sort((a, b) => a.number.localeCompare(b.number));
      expect(invoices).toHaveLength(stories.length);
      for (const [at, { number, issuedAt }] of invoices.entries()) {
        const before = invoices[at - 1]?.number.startsWith(number.slice(0, -4))
          ? invoices[at - 1]
          : null;
        expect(Number(number.slice(-4))).toBe(before ? Number(before.number.slice(-4)) + 1 : 1);
        expect(issuedAt >= (before?.issuedAt ?? 0)).toBe(true);
      }
      expect(await all('tickets')).toEqual([]);
    },
    60_000 + KILLS * 30_000,
  );
});
