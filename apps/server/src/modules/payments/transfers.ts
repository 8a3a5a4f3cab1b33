import { randomUUID } from 'node:crypto';
import { after, HOUR_MS, MINUTE_MS, specialistShare } from '@vigie/domain';
import type { Context, Job, Transaction } from '../../infra/context';
import { isFinal, type FinalOutcome } from '../../infra/payment-provider/provider';
import { announce, lockBooking, type LockedBooking } from '../bookings';
import { openTicket } from '../support';

const FAILURES_BEFORE_TICKET = 3;
const LONGEST_WAIT_MS = 24 * HOUR_MS;

/**
 * Brings the specialist's share of a payment into line with what the buyer has paid, net of refunds.
 * After a refund the amount is negative, and takes back part of the first transfer.
 */
export async function adjustShare(
  tx: Transaction,
  booking: LockedBooking,
  paymentId: string,
  netCents: number,
): Promise<void> {
  const earlier = await tx.db
    .selectFrom('transfers')
    .select('amountCents')
    .where('paymentId', '=', paymentId)
    .execute();
  const amountCents =
    specialistShare(netCents, booking.platformShareBp) -
    earlier.reduce((sum, row) => sum + row.amountCents, 0);
  if (amountCents === 0) return;

  const now = tx.clock.now();
  const { key } = await tx.db
    .insertInto('transfers')
    .values({
      paymentId,
      specialistId: booking.specialistId,
      amountCents,
      createdAt: now,
      dueAt: now,
    })
    .returning('key')
    .executeTakeFirstOrThrow();
  await tx.enqueue(sendTransfer, { key });
}

/** Apart from the booking, which closes whether or not this has gone through yet. */
export async function pursueTransfer(ctx: Context, key: string): Promise<void> {
  const transfer = await ctx.db
    .selectFrom('transfers')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .select([
      'transfers.amountCents',
      'paymentId',
      'bookingId',
      'payments.processorRef',
      'paymentAccountId as accountId',
    ])
    .where('key', '=', key)
    .where('sentAt', 'is', null)
    .executeTakeFirst();
  if (!transfer?.processorRef) return;
  const { amountCents, accountId, processorRef: chargeReference } = transfer;
  const provider = ctx.paymentProvider;

  let outcome = await provider.lookup(key);
  if (amountCents > 0)
    outcome ??= await provider.transferToSpecialist({
      key,
      amountCents,
      accountId,
      chargeReference,
    });
  else {
    const first = await ctx.db
      .selectFrom('transfers')
      .select('processorRef')
      .where('paymentId', '=', transfer.paymentId)
      .where('amountCents', '>', 0)
      .executeTakeFirstOrThrow();
    // There is nothing to take back until the first has gone through.
    if (!first.processorRef) return;
    outcome ??= await provider.reverseTransfer({
      key,
      amountCents: -amountCents,
      transferReference: first.processorRef,
    });
  }
  const final = isFinal(outcome) ? outcome : null;
  if (final) await ctx.transaction((tx) => settleTransfer(tx, key, transfer.bookingId, final));
}

async function settleTransfer(
  tx: Transaction,
  key: string,
  bookingId: string,
  outcome: FinalOutcome,
): Promise<void> {
  const booking = await lockBooking(tx, bookingId, 'system');
  const now = tx.clock.now();
  const unsent = await tx.db
    .selectFrom('transfers')
    .select('failures')
    .where('key', '=', key)
    .where('sentAt', 'is', null)
    .forUpdate()
    .executeTakeFirst();
  if (!unsent) return;

  const failures = unsent.failures + 1;
  // A declined key stays declined, so the next try needs a new one.
  const retry = {
    key: randomUUID(),
    failures,
    dueAt: after(now, Math.min(MINUTE_MS * 4 ** unsent.failures, LONGEST_WAIT_MS)),
  };
  const changes =
    outcome.status === 'succeeded' ? { processorRef: outcome.reference, sentAt: now } : retry;
  await tx.db.updateTable('transfers').set(changes).where('key', '=', key).execute();
  // The specialist's earnings have changed.
  await announce(tx, booking);
  if (outcome.status === 'declined' && failures === FAILURES_BEFORE_TICKET)
    await openTicket(tx, bookingId, 'transfer_failing');
}

export const sendTransfer: Job<{ key: string }> = {
  name: 'send-transfer',
  run: (ctx, { key }) => pursueTransfer(ctx, key),
};
