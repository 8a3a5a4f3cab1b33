import { after, DAY_MS } from '@vigie/domain';
import { sql } from 'kysely';
import type { Context, Job } from '../../infra/context';
import type { MovementKind } from '../../infra/payment-provider/provider';
import { seriesWithGaps } from '../invoices';
import { openDiscrepancy } from '../support';

/** Long enough to cover an outage of the job itself. */
const LOOK_BACK_MS = 35 * DAY_MS;

interface Ours {
  key: string;
  kind: MovementKind;
  amountCents: number;
  state: 'moved' | 'waiting' | 'failed';
  createdAt: Date;
}

/** Ours that were begun since then, and ours with any of these keys, however old. */
async function ourMovements({ db }: Context, since: Date, keys: string[]): Promise<Ours[]> {
  const state = sql`case status when 'pending' then 'waiting' when 'failed' then 'failed' else 'moved' end`;
  const { rows } = await sql<Ours>`
    select * from (
      select id as key, 'charge' as kind, amount_cents, ${state} as state, created_at from payments
      union all
      select id, 'refund', amount_cents, ${state}, created_at from refunds
      union all
      select key, case when amount_cents > 0 then 'transfer' else 'reversal' end, abs(amount_cents),
        case when sent_at is null then 'waiting' else 'moved' end, created_at
      from transfers
    ) as movements
    where created_at >= ${since} or key = any(${keys}::uuid[])
  `.execute(db);
  return rows;
}

async function differences(ctx: Context): Promise<string[]> {
  const since = after(ctx.clock.now(), -LOOK_BACK_MS);
  // Ours are read before theirs, and again after: money moving meanwhile is then no difference.
  const movedBefore = (await ourMovements(ctx, since, [])).filter(({ state }) => state === 'moved');
  const theirs = new Map(
    (await ctx.paymentProvider.listMovements(since)).map((movement) => [movement.key, movement]),
  );
  const ours = new Map(
    (await ourMovements(ctx, since, [...theirs.keys()])).map((movement) => [
      movement.key,
      movement,
    ]),
  );

  const unknownToThem = movedBefore
    .filter(({ key }) => !theirs.has(key))
    .map(({ kind, key }) => `The provider has no ${kind} ${key}.`);
  const unknownToUs = [...theirs.values()].flatMap(({ key, kind, amountCents }) => {
    const own = ours.get(key);
    if (!own || own.state === 'failed')
      return `The provider has a ${kind} ${key} of ${amountCents} cents that we do not.`;
    return own.amountCents === amountCents
      ? []
      : `The ${kind} ${key} is ${amountCents} cents there and ${own.amountCents} here.`;
  });
  const gaps = (await seriesWithGaps(ctx)).map(
    (series) => `The invoice series ${series} has a gap.`,
  );
  return [...unknownToThem, ...unknownToUs, ...gaps];
}

export const reconcile: Job = {
  name: 'reconcile',
  cron: '41 3 * * *',
  run: async (ctx) => {
    for (const difference of await differences(ctx)) await openDiscrepancy(ctx, difference);
  },
};
