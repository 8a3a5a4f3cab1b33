import { after, DAY_MS, HOUR_MS } from '../time';
import type { BookingFacts } from './facts';
import type { Move } from './moves';
import type { BookingStatus } from './statuses';
import { idleLapse, requestExpiry, visitLapse } from './time-limits';

/** Why a booking needs someone from support. */
export type TicketKind =
  | 'inspection_overdue'
  | 'price_dispute'
  | 'payment_declined'
  | 'payment_unknown'
  | 'payment_overdue'
  | 'transfer_failing'
  | 'refund_failed'
  | 'discrepancy'
  | 'contract_withdrawal'
  | 'review_flagged';

export type DeadlineEffect =
  { move: Move } | { remind: 'visit' | 'negotiation' } | { ticket: TicketKind };

export type Deadline = DeadlineEffect & { at: Date };

/** Support is alerted when a buyer's card has been declined this many times for one booking. */
export const DECLINES_BEFORE_TICKET = 3;

/** What happens in each status if nobody acts. */
const DEADLINES: Partial<Record<BookingStatus, (booking: BookingFacts) => Deadline[]>> = {
  requested: (booking) => [{ at: requestExpiry(booking), move: 'expire' }],
  accepted: (booking) => [
    { at: after(booking.slotStart, -DAY_MS), remind: 'visit' },
    { at: visitLapse(booking), move: 'lapseVisit' },
  ],
  in_progress: (booking) => [
    { at: after(booking.movedAt, 72 * HOUR_MS), ticket: 'inspection_overdue' },
    { at: idleLapse(booking), move: 'lapseInspection' },
  ],
  // A disputed price is in the hands of support, for as long as that takes.
  negotiating: (booking) =>
    booking.disputed
      ? []
      : [
          { at: after(booking.movedAt, 3 * DAY_MS), remind: 'negotiation' },
          { at: after(booking.movedAt, 7 * DAY_MS), remind: 'negotiation' },
          { at: idleLapse(booking), move: 'lapseNegotiation' },
        ],
  price_confirmed: ({ chargingSince, movedAt }) => [
    chargingSince
      ? { at: after(chargingSince, 24 * HOUR_MS), ticket: 'payment_unknown' }
      : { at: after(movedAt, 7 * DAY_MS), ticket: 'payment_overdue' },
  ],
};

/**
 * The deadlines still to be acted on, soonest first. A reminder or ticket is done with once
 * `handledUntil` has passed it; a move stays due until it is made.
 */
export function pendingDeadlines(booking: BookingFacts, handledUntil: Date): Deadline[] {
  const deadlines = DEADLINES[booking.status]?.(booking) ?? [];
  return deadlines.filter((deadline) => 'move' in deadline || deadline.at > handledUntil);
}

/**
 * The one thing to do now. After an outage only the latest overdue deadline is worth acting on,
 * and nobody is reminded of a visit whose time has passed.
 */
export function dueDeadline(booking: BookingFacts, handledUntil: Date, now: Date): Deadline | null {
  const due = pendingDeadlines(booking, handledUntil).filter((deadline) => deadline.at <= now);
  const latest = due[due.length - 1] ?? null;
  const missed = latest && 'remind' in latest && latest.remind === 'visit';
  return missed && now >= booking.slotStart ? null : latest;
}
