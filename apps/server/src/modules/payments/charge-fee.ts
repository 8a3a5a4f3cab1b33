import { sql } from 'kysely';
import type { Job, Transaction } from '../../infra/context';
import { amend, type LockedBooking } from '../bookings';
import { requireCard } from '../cards';
import { settlePayment } from './settle-payment';

const POLL_SECONDS = 30;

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
  await tx.enqueue(chargeFee, { paymentId: payment.id });
}

export const chargeFee: Job<{ paymentId: string }> = {
  name: 'charge-fee',
  run: async (ctx, { paymentId: key }) => {
    const payment = await ctx.db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', key)
      .executeTakeFirstOrThrow();
    const { amountCents, cardRef: cardReference } = payment;

    // An earlier run may have died after charging, and providers forget a key within days.
    const outcome =
      (await ctx.paymentProvider.lookup(key)) ??
      (await ctx.paymentProvider.chargeFee({ key, amountCents, cardReference }));

    await ctx.transaction((tx) =>
      outcome.status === 'succeeded' || outcome.status === 'declined'
        ? settlePayment(tx, payment, outcome, ctx.paymentProvider.simulated)
        : tx.enqueue(chargeFee, { paymentId: key }, POLL_SECONDS),
    );
  },
};
