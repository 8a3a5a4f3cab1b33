import type { Context, Job } from '../../infra/context';
import { pursueCharge } from './charge-fee';
import { pursueRefund } from './refunds';
import { pursueTransfer } from './transfers';

/** Moves on whichever movement has this key. A fault is logged, and the next sweep tries again. */
export async function pursue(ctx: Context, key: string): Promise<void> {
  try {
    for (const step of [pursueCharge, pursueRefund, pursueTransfer]) await step(ctx, key);
  } catch (err) {
    ctx.log.error({ err, key }, 'payment provider call failed');
  }
}

/** With every callback lost and every job gone, this alone would still settle everything. */
export const pollProvider: Job = {
  name: 'poll-provider',
  cron: '* * * * *',
  run: async (ctx) => {
    const { db } = ctx;
    const unsettled = await db
      .selectFrom('payments')
      .select('id')
      .where('status', '=', 'pending')
      .unionAll(db.selectFrom('refunds').select('id').where('status', '=', 'pending'))
      .unionAll(
        db
          .selectFrom('transfers')
          .select('key as id')
          .where('sentAt', 'is', null)
          .where('dueAt', '<=', ctx.clock.now()),
      )
      .execute();
    for (const { id } of unsettled) await pursue(ctx, id);
  },
};
