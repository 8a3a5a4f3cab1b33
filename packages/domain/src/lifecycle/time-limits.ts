import { after, DAY_MS, earliest, HOUR_MS } from '../time';
import type { BookingFacts } from './facts';

export function requestExpiry({ createdAt, slotStart }: BookingFacts): Date {
  return earliest(after(createdAt, 24 * HOUR_MS), slotStart);
}

/** The end of a French consumer's right to withdraw from a contract made at a distance. */
export function coolingOffEnd({ createdAt }: BookingFacts): Date {
  return after(createdAt, 14 * DAY_MS);
}

export function visitLapse({ slotStart }: BookingFacts): Date {
  return after(slotStart, 7 * DAY_MS);
}

/** For an inspection that is never submitted, and a negotiation in which nobody acts. */
export function idleLapse({ movedAt }: BookingFacts): Date {
  return after(movedAt, 30 * DAY_MS);
}
