import { computeFee } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import { invalidField, refusal } from '../../infra/refusal';
import { closeTickets } from '../support';
import { lockBooking } from './lock-booking';
import { move } from './move';

/** Without a price, the booking ends and nothing is owed. */
interface Settlement {
  bookingId: string;
  reason: string;
  negotiatedCents?: number;
}

/** For staff. A corrected price charges nothing until the buyer confirms it. */
export async function settleDispute(
  tx: Transaction,
  { bookingId, reason, negotiatedCents }: Settlement,
): Promise<void> {
  if (reason.trim() === '') throw invalidField('reason', 'required');
  const booking = await lockBooking(tx, bookingId, 'system');
  if (!booking.disputed) throw refusal('move_not_allowed');

  await closeTickets(tx, bookingId, 'price_dispute', reason);
  if (negotiatedCents === undefined) {
    await move(tx, booking, 'endWithoutFee', 'staff', {
      disputed: false,
      endReason: 'other',
      endNote: reason,
    });
    return;
  }
  if (negotiatedCents > booking.askingCents) throw invalidField('negotiatedCents', 'above_asking');
  const feeCents = computeFee({ ...booking, negotiatedCents });
  await move(tx, booking, 'correctPrice', 'staff', { negotiatedCents, feeCents, disputed: false });
}
