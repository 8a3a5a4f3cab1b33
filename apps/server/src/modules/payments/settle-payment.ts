import { DECLINES_BEFORE_TICKET } from '@vigie/domain';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import type { Outcome } from '../../infra/payment-provider/provider';
import { amend, lockBooking, move } from '../bookings';
import { issueInvoice } from '../invoices';
import { notify } from '../notifications';
import { openTicket } from '../support';
import { startTransfer } from './transfer-share';

/** Records the provider's final answer. Told the same thing twice, it acts once. */
export async function settlePayment(
  tx: Transaction,
  payment: Selectable<Tables['payments']>,
  outcome: Extract<Outcome, { status: 'succeeded' | 'declined' }>,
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
  await startTransfer(tx, paid, payment);
  await move(tx, paid, 'close', 'system');
}
