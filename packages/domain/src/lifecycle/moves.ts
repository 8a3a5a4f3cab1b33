import type { Actor, BookingFacts } from './facts';
import type { BookingStatus } from './statuses';
import { coolingOffEnd, idleLapse, requestExpiry, visitLapse } from './time-limits';

export type MoveRefusal =
  | 'move_not_allowed'
  | 'request_expired'
  | 'too_early'
  | 'cooling_off_over'
  | 'no_price_yet'
  | 'payment_pending';

type Guard = (booking: BookingFacts, now: Date, actor: Actor) => MoveRefusal | null;

export interface MoveRule {
  by: readonly Actor[];
  from: readonly BookingStatus[];
  /** Absent when the move records a fact and leaves the status as it is. */
  to?: BookingStatus;
  guards?: readonly Guard[];
}

function only(holds: (...args: Parameters<Guard>) => boolean, otherwise?: MoveRefusal): Guard {
  return (...args) => (holds(...args) ? null : (otherwise ?? 'move_not_allowed'));
}

function notBefore(limit: (booking: BookingFacts) => Date): Guard {
  return only((booking, now) => now >= limit(booking), 'too_early');
}

// The clock decides, not the job that expires requests: that one may be running late.
const notExpired = only((booking, now) => now < requestExpiry(booking), 'request_expired');
const coolingOff = only((booking, now) => now < coolingOffEnd(booking), 'cooling_off_over');
const priced = only((booking) => booking.feeCents !== null, 'no_price_yet');
const notCharging = only((booking) => booking.chargingSince === null, 'payment_pending');
const disputed = only((booking) => booking.disputed);
const undisputed = only((booking) => !booking.disputed);
const favourable = only((booking) => booking.opinion === 'favourable');
const unfavourable = only((booking) => booking.opinion === 'unfavourable');
const free = only((booking) => booking.feeCents === 0);
const chargeable = only((booking) => booking.feeCents !== null && booking.feeCents > 0);
const proposedByTheOther = only(
  ({ slotProposedBy }, _now, actor) => slotProposedBy !== null && slotProposedBy !== actor,
);

/** Every way in which a booking can change. The server enforces it; screens take buttons from it. */
export const MOVES = {
  accept: { by: ['specialist'], from: ['requested'], to: 'accepted', guards: [notExpired] },
  decline: { by: ['specialist'], from: ['requested'], to: 'declined' },
  expire: {
    by: ['system'],
    from: ['requested'],
    to: 'declined',
    guards: [notBefore(requestExpiry)],
  },
  cancel: { by: ['buyer'], from: ['requested', 'accepted'], to: 'cancelled' },
  withdrawFromContract: {
    by: ['buyer'],
    from: ['requested', 'accepted'],
    to: 'cancelled',
    guards: [coolingOff],
  },

  giveAddress: { by: ['buyer'], from: ['requested', 'accepted'] },
  proposeSlot: { by: ['buyer', 'specialist'], from: ['accepted'] },
  acceptSlot: { by: ['buyer', 'specialist'], from: ['accepted'], guards: [proposedByTheOther] },
  refuseSlot: { by: ['buyer', 'specialist'], from: ['accepted'], guards: [proposedByTheOther] },
  reportNoShow: {
    by: ['buyer'],
    from: ['accepted'],
    to: 'cancelled',
    guards: [notBefore((booking) => booking.slotStart)],
  },
  lapseVisit: {
    by: ['system'],
    from: ['accepted'],
    to: 'cancelled',
    guards: [notBefore(visitLapse)],
  },
  withdraw: { by: ['specialist'], from: ['accepted', 'in_progress'], to: 'cancelled' },

  start: { by: ['specialist'], from: ['accepted'], to: 'in_progress' },
  submitReport: { by: ['specialist'], from: ['in_progress'], to: 'report_delivered' },
  lapseInspection: {
    by: ['system'],
    from: ['in_progress'],
    to: 'cancelled',
    guards: [notBefore(idleLapse)],
  },
  openNegotiation: {
    by: ['system'],
    from: ['report_delivered'],
    to: 'negotiating',
    guards: [favourable],
  },
  adviseAgainst: {
    by: ['system'],
    from: ['report_delivered'],
    to: 'no_purchase',
    guards: [unfavourable],
  },

  enterPrice: { by: ['specialist'], from: ['negotiating'] },
  disputePrice: { by: ['buyer'], from: ['negotiating'], guards: [priced, undisputed] },
  confirmPrice: { by: ['buyer'], from: ['negotiating'], to: 'price_confirmed', guards: [priced] },
  walkAway: { by: ['buyer'], from: ['negotiating'], to: 'no_purchase' },
  lapseNegotiation: {
    by: ['system'],
    from: ['negotiating'],
    to: 'no_purchase',
    guards: [undisputed, notBefore(idleLapse)],
  },

  pay: { by: ['buyer'], from: ['price_confirmed'], guards: [chargeable, notCharging] },
  recordPayment: { by: ['system'], from: ['price_confirmed'], to: 'paid', guards: [chargeable] },
  closeWithoutFee: { by: ['system'], from: ['price_confirmed'], to: 'closed', guards: [free] },
  close: { by: ['system'], from: ['paid'], to: 'closed' },

  correctPrice: { by: ['staff'], from: ['negotiating'], guards: [disputed] },
  endWithoutFee: { by: ['staff'], from: ['negotiating'], to: 'no_purchase' },
  cancelByStaff: { by: ['staff'], from: ['requested', 'accepted', 'in_progress'], to: 'cancelled' },
  waiveFee: { by: ['staff'], from: ['price_confirmed'], to: 'closed', guards: [notCharging] },
} as const satisfies Record<string, MoveRule>;

export type Move = keyof typeof MOVES;
export const MOVE_NAMES = Object.keys(MOVES) as Move[];
