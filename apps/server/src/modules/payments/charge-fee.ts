import { after, MINUTE_MS } from '@vigie/domain';
import { sql } from 'kysely';
import type { Context, Job, Transaction } from '../../infra/context';
import { isFinal } from '../../infra/payment-provider/provider';
import { amend, type LockedBooking } from '../bookings';
import { requireCard } from '../cards';
import { askForAction, settlePayment } from './settle-payment';

/** While the buyer is likely to be watching. After that, the sweep asks each minute. */
const EAGER = { forMs: 2 * MINUTE_MS, everySeconds: 2 };

/** The payment commits before the provider hears of it, and its id is the key of the call. */
export async function startCharge(tx: Transaction, booking: LockedBooking): Promise<void> {
  const createdAt = tx.clock.now();
  const payment = await tx.db
    .insertInto('payments')
    .values({
      bookingId: booking.id,
      attempt: sql`(select count(*) + 1 from payments where booking_id = ${booking.id})`,
      amountCents: sql`(select fee_cents from bookings where id = ${booking.id})`,
      cardRef: await requireCard(tx, booking.buyerId),
      status: 'pending',
      createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await amend(tx, booking, { chargingSince: createdAt });
  await tx.enqueue(chargeFee, { key: payment.id });
}

/** Takes a charge as far as it can go now, from wherever it was left. True if it is worth asking again soon. */
export async function pursueCharge(ctx: Context, key: string): Promise<boolean> {
  const payment = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', key)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (!payment) return false;
  const { amountCents, cardRef: cardReference } = payment;

  // An earlier run may have died after charging, and providers forget a key within days.
  const provider = ctx.paymentProvider;
  const outcome =
    (await provider.lookup(key)) ?? (await provider.chargeFee({ key, amountCents, cardReference }));

  if (isFinal(outcome))
    await ctx.transaction((tx) => settlePayment(tx, payment, outcome, provider.simulated));
  else if (outcome.status === 'requires_action')
    await ctx.transaction((tx) => askForAction(tx, payment));
  else return ctx.clock.now() < after(payment.createdAt, EAGER.forMs);
  return false;
}

export const chargeFee: Job<{ key: string }> = {
  name: 'charge-fee',
  run: async (ctx, { key }) => {
    if (await pursueCharge(ctx, key))
      await ctx.transaction((tx) => tx.enqueue(chargeFee, { key }, EAGER.everySeconds));
  },
};
