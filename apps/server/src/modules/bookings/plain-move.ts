import type { Booking } from '@vigie/api';
import type { EndReason, Move, Role } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { lockBooking } from './lock-booking';
import { move } from './move';
import { getBooking } from './read-bookings';

interface Request {
  bookingId: string;
  reason?: EndReason;
  note?: string;
}

/** The use case for a move that needs nothing but the lifecycle's consent, and perhaps a reason. */
export function plainMove(
  name: Move,
  role: Role,
): (tx: Transaction, caller: Caller, request: Request) => Promise<Booking> {
  return async (tx, caller, { bookingId, reason, note = '' }) => {
    const booking = await lockBooking(tx, bookingId, caller);
    await move(tx, booking, name, role, reason && { endReason: reason, endNote: note });
    return getBooking(tx, caller, { bookingId });
  };
}
