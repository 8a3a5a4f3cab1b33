import { DECLINES_BEFORE_TICKET } from '@vigie/domain';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import type { FinalOutcome } from '../../infra/payment-provider/provider';
import { amend, announce, lockBooking, move } from '../bookings';
import { issueInvoice } from '../invoices';
import { notify } from '../notifications';
import { openTicket } from '../support';
import { adjustShare } from './transfers';

/** Records the provider's final answer. Told the same thing twice, it acts once. */
export async function settlePayment(
  tx: Transaction,
  payment: Selectable<Tables['payments']>,
  outcome: FinalOutcome,
  simulated: boolean,
): Promise<void> {
  const booking = await lockBooking(tx, payment.bookingId, 'system');
  const settled = await tx.db
    .updateTable('payments')
    .set(
      outcome.status === 'succeeded'
        ? { status: 'succeeded', processorRef: outcome.reference }
        : { status: 'failed', declineReason: outcome.reason },
    )
    .where('id', '=', payment.id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();
  if (!settled) return;

  if (outcome.status === 'declined') {
    await amend(tx, booking, { chargingSince: null });
    await notify(tx, booking, ['buyer'], 'payment.failed');
    if (payment.attempt === DECLINES_BEFORE_TICKET)
      await openTicket(tx, booking.id, 'payment_declined');
    return;
  }

  const paid = await move(tx, booking, 'recordPayment', 'system', { chargingSince: null });
  await issueInvoice(tx, paid, { amountCents: payment.amountCents, test: simulated });
  await adjustShare(tx, paid, payment.id, payment.amountCents);
  await move(tx, paid, 'close', 'system');
}

/** Tells the buyer, once, that their bank is waiting for them. */
export async function askForAction(
  tx: Transaction,
  payment: Selectable<Tables['payments']>,
): Promise<void> {
  const booking = await lockBooking(tx, payment.bookingId, 'system');
  const isNews = await tx.db
    .updateTable('payments')
    .set({ needsAction: true })
    .where((eb) => eb.and({ id: payment.id, status: 'pending', needsAction: false }))
    .returning('id')
    .executeTakeFirst();
  if (!isNews) return;
  await notify(tx, booking, ['buyer'], 'payment.action');
  await announce(tx, booking);
}
