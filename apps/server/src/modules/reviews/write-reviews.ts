import type { Booking, contract, InputOf } from '@vigie/api';
import { canBeReviewed, publicName } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { readUser } from '../accounts';
import { amend, announce, getBooking, lockBooking } from '../bookings';
import { notify } from '../notifications';
import { openTicket } from '../support';

/** The specialist's average and count follow by a trigger, so nothing can leave them out of step. */
export async function leaveReview(
  tx: Transaction,
  buyer: Caller,
  review: InputOf<typeof contract.leaveReview>,
): Promise<Booking> {
  const booking = await lockBooking(tx, review.bookingId, buyer);
  if (booking.reviewed) throw refusal('already_reviewed');
  if (!canBeReviewed(booking.status)) throw refusal('too_early');

  await tx.db
    .insertInto('reviews')
    .values({
      ...review,
      specialistId: booking.specialistId,
      author: publicName(await readUser(tx, buyer.id)),
      inspectedAt: booking.reportDeliveredAt ?? booking.slotStart,
      createdAt: tx.clock.now(),
    })
    .execute();
  await amend(tx, booking, { reviewed: true });
  await notify(tx, booking, ['specialist'], 'review.left');
  return getBooking(tx, buyer, review);
}

async function changeReview(
  tx: Transaction,
  specialist: Caller,
  bookingId: string,
  changes: { reply: string } | { flagged: true },
): Promise<void> {
  const booking = await lockBooking(tx, bookingId, specialist);
  await tx.db
    .updateTable('reviews')
    .set(changes)
    .where('bookingId', '=', bookingId)
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal('too_early'));
  await announce(tx, booking);
}

export async function replyToReview(
  tx: Transaction,
  specialist: Caller,
  { bookingId, reply }: InputOf<typeof contract.replyToReview>,
): Promise<Booking> {
  await changeReview(tx, specialist, bookingId, { reply });
  return getBooking(tx, specialist, { bookingId });
}

export async function flagReview(
  tx: Transaction,
  specialist: Caller,
  { bookingId, message }: InputOf<typeof contract.flagReview>,
): Promise<Booking> {
  await changeReview(tx, specialist, bookingId, { flagged: true });
  await openTicket(tx, bookingId, 'review_flagged', message);
  return getBooking(tx, specialist, { bookingId });
}
