import type { Context, Job, Transaction } from '../../infra/context';
import { isFinal, type FinalOutcome } from '../../infra/payment-provider/provider';
import { refusal } from '../../infra/refusal';
import { announce, lockBooking } from '../bookings';
import { issueCreditNote } from '../invoices';
import { notify } from '../notifications';
import { openTicket } from '../support';
import { adjustShare } from './transfers';

export interface RefundOrder {
  /** Chosen by whoever orders it, so that ordering it twice refunds once. It is the key of the call. */
  id: string;
  bookingId: string;
  amountCents: number;
  reason: string;
}

/** For staff. All of a booking's refunds together never exceed the fee that was paid. */
export async function refund(tx: Transaction, { bookingId, ...order }: RefundOrder): Promise<void> {
  await lockBooking(tx, bookingId, 'system');
  const payment = await tx.db
    .selectFrom('payments')
    .select(['id', 'amountCents'])
    .where('bookingId', '=', bookingId)
    .where('status', 'in', ['succeeded', 'refunded'])
    .executeTakeFirstOrThrow(() => refusal('refund_too_large'));
  const earlier = await tx.db
    .selectFrom('refunds')
    .selectAll()
    .where('paymentId', '=', payment.id)
    .execute();
  if (earlier.some(({ id }) => id === order.id)) return;

  const promised = earlier.reduce(
    (sum, { status, amountCents }) => sum + (status === 'failed' ? 0 : amountCents),
    0,
  );
  if (promised + order.amountCents > payment.amountCents) throw refusal('refund_too_large');
  await tx.db
    .insertInto('refunds')
    .values({ ...order, paymentId: payment.id, status: 'pending', createdAt: tx.clock.now() })
    .execute();
  await tx.enqueue(sendRefund, { key: order.id });
}

export async function pursueRefund(ctx: Context, key: string): Promise<void> {
  const pending = await ctx.db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select([
      'refunds.amountCents',
      'bookingId',
      'processorRef',
      'payments.amountCents as paidCents',
    ])
    .where('refunds.id', '=', key)
    .where('refunds.status', '=', 'pending')
    .executeTakeFirst();
  if (!pending?.processorRef) return;

  const { amountCents, processorRef: chargeReference } = pending;
  const outcome =
    (await ctx.paymentProvider.lookup(key)) ??
    (await ctx.paymentProvider.refund({ key, amountCents, chargeReference }));
  if (isFinal(outcome)) await ctx.transaction((tx) => settleRefund(tx, key, pending, outcome));
}

async function settleRefund(
  tx: Transaction,
  key: string,
  { bookingId, paidCents }: { bookingId: string; paidCents: number },
  outcome: FinalOutcome,
): Promise<void> {
  const booking = await lockBooking(tx, bookingId, 'system');
  const settled = await tx.db
    .updateTable('refunds')
    .set({ status: outcome.status === 'succeeded' ? 'succeeded' : 'failed' })
    .where('id', '=', key)
    .where('status', '=', 'pending')
    .returning(['paymentId', 'amountCents'])
    .executeTakeFirst();
  if (!settled) return;
  if (outcome.status === 'declined') return openTicket(tx, bookingId, 'refund_failed');

  const { creditedCents } = await issueCreditNote(tx, booking, settled.amountCents);
  await adjustShare(tx, booking, settled.paymentId, paidCents - creditedCents);
  if (creditedCents === paidCents)
    await tx.db
      .updateTable('payments')
      .set({ status: 'refunded' })
      .where('id', '=', settled.paymentId)
      .execute();
  await notify(tx, booking, ['buyer', 'specialist'], 'payment.refunded');
  await announce(tx, booking);
}

export const sendRefund: Job<{ key: string }> = {
  name: 'send-refund',
  run: (ctx, { key }) => pursueRefund(ctx, key),
};
