import { LIMITS, NO_PURCHASE_REASONS, valueFields, WITHDRAWAL_REASONS } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { Booking, Seller, Vehicle } from './booking';
import { InseeCode } from './places';
import { Id, Instant, nextCursor, paging, point } from './primitives';

export const OneBooking = v.object({ bookingId: Id });

export const Location = v.object({
  inseeCode: InseeCode,
  street: v.nullable(valueFields.line),
  ...point,
});

/** What every move has in common: it happens once, and answers with the booking as it then is. */
export const aMove = { method: 'POST', idempotent: true, output: Booking } as const;

export const bookings = {
  createBooking: endpoint({
    ...aMove,
    path: '/bookings',
    summary: 'Ask a specialist for an inspection, and hold the slot',
    access: 'buyer',
    input: v.object({
      specialistId: Id,
      slotStart: Instant,
      /** The rate that the buyer saw. */
      rateBp: valueFields.rateBp,
      vehicle: Vehicle,
      location: Location,
      /** For the specialist to answer in the report. */
      questions: v.optional(v.pipe(v.array(valueFields.line), v.maxLength(LIMITS.questions)), []),
      askingCents: valueFields.askingCents,
      seller: Seller,
      /** The buyer asks for the work to start within their 14 days to withdraw. */
      startEarly: v.literal(true),
    }),
  }),
  listBookings: endpoint({
    method: 'GET',
    path: '/bookings',
    summary: 'List one’s own open or ended bookings, newest first',
    access: 'signedIn',
    input: v.object({ scope: v.picklist(['open', 'ended']), ...paging }),
    output: v.object({ bookings: v.array(Booking), nextCursor }),
  }),
  getBooking: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId',
    summary: 'Read a booking and its timeline',
    access: 'bookingParty',
    input: OneBooking,
    output: Booking,
  }),
  acceptBooking: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/accept',
    summary: 'Accept a request',
    access: 'bookingSpecialist',
    input: OneBooking,
  }),
  declineBooking: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/decline',
    summary: 'Decline a request',
    access: 'bookingSpecialist',
    input: OneBooking,
  }),
  cancelBooking: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/cancel',
    summary: 'Cancel a booking before the inspection starts',
    access: 'bookingBuyer',
    input: OneBooking,
  }),
  reportNoShow: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/no-show',
    summary: 'Cancel a booking because the specialist did not come',
    access: 'bookingBuyer',
    input: OneBooking,
  }),
  withdrawFromJob: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/withdraw',
    summary: 'Give up an accepted job',
    access: 'bookingSpecialist',
    input: v.object({
      bookingId: Id,
      reason: v.picklist(WITHDRAWAL_REASONS),
      note: valueFields.note,
    }),
  }),
  enterPrice: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/price',
    summary: 'Enter or change the negotiated price',
    access: 'bookingSpecialist',
    input: v.object({
      bookingId: Id,
      negotiatedCents: valueFields.negotiatedCents,
      outcomeNote: valueFields.note,
      /** Needed when the saving is above 30 %. */
      largeSavingConfirmed: v.optional(v.boolean(), false),
    }),
  }),
  disputePrice: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/dispute',
    summary: 'Dispute the entered price, which opens a support ticket and charges nothing',
    access: 'bookingBuyer',
    input: v.object({ bookingId: Id, message: v.pipe(valueFields.note, v.nonEmpty('required')) }),
  }),
  walkAway: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/walk-away',
    summary: 'End the booking without buying the car, at no cost',
    access: 'bookingBuyer',
    input: v.object({
      bookingId: Id,
      reason: v.picklist(NO_PURCHASE_REASONS),
      note: valueFields.note,
    }),
  }),
};
