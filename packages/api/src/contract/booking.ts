import {
  ACTORS,
  BOOKING_STATUSES,
  END_REASONS,
  FUELS,
  GEARBOXES,
  MOVE_NAMES,
  OPINIONS,
  ROLES,
  valueFields,
  type BookingFacts,
} from '@vigie/domain';
import * as v from 'valibot';
import { Place } from './places';
import { Id, Instant, Integer } from './primitives';
import { Slot } from './specialists';

export const Vehicle = v.object({
  make: valueFields.line,
  model: valueFields.line,
  year: valueFields.year,
  fuel: v.picklist(FUELS),
  gearbox: v.picklist(GEARBOXES),
  engine: v.nullable(valueFields.line),
  vin: v.nullable(valueFields.vin),
  mileageKm: v.nullable(valueFields.mileage),
  plate: v.nullable(valueFields.plate),
  listingUrl: v.nullable(valueFields.listingUrl),
});
export type Vehicle = v.InferOutput<typeof Vehicle>;

export const Seller = v.object({
  name: v.nullable(valueFields.name),
  phone: v.nullable(valueFields.phone),
});
export type Seller = v.InferOutput<typeof Seller>;

export const TimelineEvent = v.object({
  move: v.picklist(['request', ...MOVE_NAMES]),
  actor: v.picklist(ACTORS),
  /** The status after the move. */
  status: v.picklist(BOOKING_STATUSES),
  at: Instant,
});
export type TimelineEvent = v.InferOutput<typeof TimelineEvent>;

export const DECLINE_REASONS = [
  'declined',
  'insufficient_funds',
  'expired_card',
  'authentication_failed',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

const Payment = v.object({
  status: v.picklist(['pending', 'succeeded', 'failed', 'refunded']),
  declineReason: v.nullable(v.picklist(DECLINE_REASONS)),
  /** The bank is waiting for the buyer to answer its 3-D Secure challenge. */
  needsAction: v.boolean(),
  startedAt: Instant,
});

const Invoice = v.object({
  number: v.string(),
  amountCents: Integer,
  vatCents: Integer,
  issuedAt: Instant,
  /** Issued for a simulated payment: no money moved. */
  test: v.boolean(),
});

const Party = v.object({
  id: Id,
  firstName: v.string(),
  name: v.string(),
  /** Shared from acceptance until the booking ends. */
  phone: v.nullable(v.string()),
});

/** A booking as one of its two parties may see it. */
export const Booking = v.object({
  id: Id,
  /** Short enough to read out to support. */
  reference: v.string(),
  status: v.picklist(BOOKING_STATUSES),
  createdAt: Instant,
  movedAt: Instant,
  buyer: Party,
  specialist: Party,
  vehicle: Vehicle,
  /** The specialist gets the street, the exact point and the seller only while contacts are shared. */
  place: Place,
  seller: Seller,
  slot: Slot,
  proposal: v.nullable(v.object({ slotStart: Instant, by: v.picklist(ROLES) })),
  distanceKm: Integer,
  /** The address given after booking is outside the specialist's radius. */
  beyondRadius: v.boolean(),
  questions: v.array(v.string()),
  askingCents: Integer,
  rateBp: Integer,
  platformShareBp: Integer,
  checklistVersion: Integer,
  opinion: v.nullable(v.picklist(OPINIONS)),
  reportDeliveredAt: v.nullable(Instant),
  guaranteeUntil: v.nullable(Instant),
  negotiatedCents: v.nullable(Integer),
  /** What is or was owed: null until a price is entered, and 0 if the booking ends with no sale. */
  feeCents: v.nullable(Integer),
  outcomeNote: v.string(),
  disputed: v.boolean(),
  endReason: v.nullable(v.picklist(END_REASONS)),
  endNote: v.string(),
  /** The latest attempt. */
  payment: v.nullable(Payment),
  invoice: v.nullable(Invoice),
  creditNotes: v.array(Invoice),
  /** When the buyer gave notice of withdrawing from the contract. */
  withdrawnAt: v.nullable(Instant),
  /** Stays true if the review is later removed. */
  reviewed: v.boolean(),
  review: v.nullable(
    v.object({
      rating: Integer,
      comment: v.string(),
      reply: v.nullable(v.string()),
      flagged: v.boolean(),
    }),
  ),
  /** Oldest first. */
  timeline: v.array(TimelineEvent),
});
export type Booking = v.InferOutput<typeof Booking>;

/** Lets a client ask the lifecycle what it may do, as in `availableMoves(factsOf(booking), …)`. */
export function factsOf(booking: Booking): BookingFacts {
  const { payment } = booking;
  return {
    status: booking.status,
    createdAt: new Date(booking.createdAt),
    movedAt: new Date(booking.movedAt),
    slotStart: new Date(booking.slot.start),
    slotProposedBy: booking.proposal?.by ?? null,
    opinion: booking.opinion,
    feeCents: booking.feeCents,
    disputed: booking.disputed,
    chargingSince: payment?.status === 'pending' ? new Date(payment.startedAt) : null,
  };
}
