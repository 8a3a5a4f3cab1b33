import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { BOOKING_STATUSES } from '@vigie/domain';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { newPostgresDatabase, onPostgres } from './database';
import { clientFor } from './harness';

const CLI = fileURLToPath(new URL('../src/cli.ts', import.meta.url));

/** Runs the real command until it prints its address or ends. */
async function vigie(command, settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, command], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const ended = once(child, 'close');
  const stop = (signal) => (child.kill(signal), ended.then(([code]) => code));
  onTestFinished(() => stop('SIGKILL'));

  let output = '';
  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        const [, port] = /http:\/\/[\w.]+:(\d+)/.exec((output += text)) ?? [];
        if (port && output.includes(' at http')) resolve(`http://127.0.0.1:${port}`);
      });
    }
  });
  const url = await Promise.race([listening, ended.then(() => null)]);
  return { url, output, stop };
}

async function signInAsSample(url, role) {
  const { people } = await clientFor(url).listSamplePeople({});
  const { userId } = people.find((person) => person.role === role);
  const { accessToken } = await clientFor(url).signInAsSample({ userId, client: 'native' });
  return clientFor(url, () => accessToken);
}

describe('vigie demo', () => {
  it('seeds every stage, keeps its folder to itself, and loses nothing when killed', async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'vigie-trial-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    const first = await vigie('demo', { DATA_DIR, DATABASE_URL: 'ignored' });

    const buyer = await signInAsSample(first.url, 'buyer');
    const lists = await Promise.all(
      ['open', 'ended'].map((scope) => buyer.listBookings({ scope })),
    );
    const bookings = lists.flatMap((list) => list.bookings);
    const passing = ['report_delivered', 'paid'];
    expect(new Set([...bookings.map(({ status }) => status), ...passing])).toEqual(
      new Set(BOOKING_STATUSES),
    );
    for (const q of ['Brest', 'Mende', 'Ajaccio', 'Cayenne', 'Mamoudzou', 'Papeete', 'Nouméa']) {
      const [{ lat, lng }] = (await buyer.searchPlaces({ q })).places;
      expect((await buyer.searchSpecialists({ lat, lng })).total).toBeGreaterThan(0);
    }

    const [underAnotherName] = await once(
      get(first.url, { headers: { host: 'example.org' } }),
      'response',
    );
    expect(underAnotherName.resume().statusCode).toBe(403);
    expect((await vigie('demo', { DATA_DIR })).output).toContain('already running');

    const one = { bookingId: bookings.find(({ status }) => status === 'accepted').id };
    await buyer.cancelBooking(one);
    const { now } = await buyer.advanceClock({ hours: 24 });
    await first.stop('SIGKILL');

    const second = await vigie('demo', { DATA_DIR });
    const again = await signInAsSample(second.url, 'buyer');
    expect((await again.getBooking(one)).status).toBe('cancelled');
    expect((await again.getService({})).now > now).toBe(true);
    expect(await second.stop('SIGTERM')).toBe(0);
  }, 240_000);
});

describe('vigie serve', () => {
  it('names every setting that is missing or wrong', async () => {
    const { output } = await vigie('serve', { TOKEN_SECRET: 'hunter2', PORT: 'eighty' });
    expect(output.match(/^[A-Z_]+/gm)).toEqual([
      'PORT',
      'DATABASE_URL',
      'PUBLIC_URL',
      'PAYMENT_PROVIDER',
      'TOKEN_SECRET',
    ]);
    expect(output).not.toContain('hunter2');
  });

  it.runIf(onPostgres)(
    'starts twice at once, with no sample data, and refuses a trial’s database',
    async () => {
      const settings = {
        DATABASE_URL: await newPostgresDatabase(),
        PUBLIC_URL: 'https://vigie.example',
        PAYMENT_PROVIDER: 'local',
        TOKEN_SECRET: 'x'.repeat(32),
      };
      const both = await Promise.all([vigie('serve', settings), vigie('serve', settings)]);
      expect(await clientFor(both[0].url).getService({})).toMatchObject({ trial: false });
      expect(await Promise.all(both.map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);

      const database = new pg.Client(settings.DATABASE_URL);
      await database.connect();
      expect((await database.query('select from users')).rowCount).toBe(0);
      await database.query("update installation set kind = 'trial'");
      await database.end();
      expect((await vigie('serve', settings)).output).toContain('holds trial data');
    },
  );
});
