import type { Booking } from '@vigie/api';
import { computeFee } from '@vigie/domain';
import type { Entry } from './entries';

/** The booking as it will be once these entries have arrived, so that work goes on without signal. */
export function asQueued(booking: Booking, waiting: readonly Entry[]): Booking {
  return waiting.reduce((next, entry): Booking => {
    if (entry.kind === 'start' && next.status === 'accepted')
      return { ...next, status: 'in_progress' };
    if (entry.kind === 'submit' && next.status === 'in_progress') {
      const { opinion } = entry;
      return { ...next, opinion, status: opinion === 'favourable' ? 'negotiating' : 'no_purchase' };
    }
    if (entry.kind === 'price' && next.status === 'negotiating') {
      const { negotiatedCents, outcomeNote } = entry.price;
      return {
        ...next,
        negotiatedCents,
        outcomeNote,
        feeCents: computeFee({ ...next, negotiatedCents }),
      };
    }
    if (entry.kind === 'review' && !next.reviewed)
      return { ...next, reviewed: true, review: { ...entry.review, reply: null, flagged: false } };
    return next;
  }, booking);
}
