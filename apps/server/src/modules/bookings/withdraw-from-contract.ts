import type { Booking } from '@vigie/api';
import { canWithdrawFromContract, decideMove } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { notify } from '../notifications';
import { openTicket } from '../support';
import { lockBooking } from './lock-booking';
import { amend, move } from './move';
import { getBooking } from './read-bookings';

export async function withdrawFromContract(
  tx: Transaction,
  buyer: Caller,
  input: { bookingId: string },
): Promise<Booking> {
  const booking = await lockBooking(tx, input.bookingId, buyer);
  // The first notice is the one whose date counts.
  if (booking.withdrawnAt) return getBooking(tx, buyer, input);

  const withdrawnAt = tx.clock.now();
  if (!canWithdrawFromContract(booking, withdrawnAt)) throw refusal('cooling_off_over');
  if (decideMove(booking, 'withdrawFromContract', 'buyer', withdrawnAt).ok) {
    await move(tx, booking, 'withdrawFromContract', 'buyer', { withdrawnAt });
  } else {
    await amend(tx, booking, { withdrawnAt });
    await openTicket(tx, booking.id, 'contract_withdrawal');
  }
  await notify(tx, booking, ['buyer'], 'withdrawal.acknowledged');
  return getBooking(tx, buyer, input);
}
