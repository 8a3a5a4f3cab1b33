import type { Booking, contract, InputOf } from '@vigie/api';
import { computeFee, isLargeSaving } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { invalidField, refusal } from '../../infra/refusal';
import { openTicket } from '../support';
import { lockBooking } from './lock-booking';
import { checkMove, move } from './move';
import { getBooking } from './read-bookings';

export async function enterPrice(
  tx: Transaction,
  specialist: Caller,
  input: InputOf<typeof contract.enterPrice>,
): Promise<Booking> {
  const { negotiatedCents, outcomeNote } = input;
  const booking = await lockBooking(tx, input.bookingId, specialist);
  checkMove(tx, booking, 'enterPrice', 'specialist');

  const deal = { ...booking, negotiatedCents };
  if (negotiatedCents > booking.askingCents) throw invalidField('negotiatedCents', 'above_asking');
  if (isLargeSaving(deal) && !input.largeSavingConfirmed) throw refusal('large_saving_unconfirmed');

  await move(tx, booking, 'enterPrice', 'specialist', {
    negotiatedCents,
    outcomeNote,
    feeCents: computeFee(deal),
    // A dispute is about one price. Another price is for the buyer to judge afresh.
    disputed: booking.disputed && negotiatedCents === booking.negotiatedCents,
  });
  return getBooking(tx, specialist, input);
}

export async function disputePrice(
  tx: Transaction,
  buyer: Caller,
  input: InputOf<typeof contract.disputePrice>,
): Promise<Booking> {
  const booking = await lockBooking(tx, input.bookingId, buyer);
  await move(tx, booking, 'disputePrice', 'buyer', { disputed: true });
  await openTicket(tx, booking.id, 'price_dispute', input.message);
  return getBooking(tx, buyer, input);
}
