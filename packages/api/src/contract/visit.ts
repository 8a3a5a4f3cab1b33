import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { aMove, Location, OneBooking } from './bookings';
import { Id, Instant } from './primitives';
import { Slot } from './specialists';

const atSlot = {
  access: 'bookingParty',
  input: v.object({ bookingId: Id, slotStart: Instant }),
} as const;

/** Changing where and when the visit takes place. */
export const visit = {
  giveAddress: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/address',
    summary:
      'Give or correct the car’s address; the specialist is told if it is outside their radius',
    access: 'bookingBuyer',
    input: v.object({ bookingId: Id, location: Location }),
  }),
  listOtherSlots: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/slots',
    summary: 'List the slots that a booking could move to',
    access: 'bookingParty',
    input: OneBooking,
    output: v.object({ slots: v.array(Slot) }),
  }),
  proposeSlot: endpoint({
    ...aMove,
    ...atSlot,
    path: '/bookings/:bookingId/proposal',
    summary: 'Propose another slot; the booking keeps its own until the other party agrees',
  }),
  acceptSlot: endpoint({
    ...aMove,
    ...atSlot,
    path: '/bookings/:bookingId/proposal/accept',
    summary: 'Agree to the proposed slot, as it was seen, if it is still free',
  }),
  refuseSlot: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/proposal/refuse',
    summary: 'Keep the booking’s slot',
    access: 'bookingParty',
    input: OneBooking,
  }),
};
