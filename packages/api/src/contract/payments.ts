import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { aMove, OneBooking } from './bookings';
import { Id, Integer, Nothing } from './primitives';

/** The local provider's cards. Each stands for an outcome; none has a real number. */
export const TEST_CARDS = [
  'test_success',
  'test_declined',
  'test_insufficient_funds',
  'test_expired',
] as const;
export type TestCard = (typeof TEST_CARDS)[number];

export const Card = v.object({
  brand: v.string(),
  last4: v.string(),
  expiryMonth: Integer,
  expiryYear: Integer,
});
export type Card = v.InferOutput<typeof Card>;

export const payments = {
  getCard: endpoint({
    method: 'GET',
    path: '/me/card',
    summary: 'Read one’s saved card, if any',
    access: 'buyer',
    input: Nothing,
    output: v.object({ card: v.nullable(Card) }),
  }),
  saveCard: endpoint({
    method: 'PUT',
    path: '/me/card',
    summary: 'Save or replace one’s card from a provider’s token; nothing is charged',
    access: 'buyer',
    input: v.object({ token: v.pipe(v.string(), v.regex(/^[a-z]\w{0,127}$/i)) }),
    output: Card,
  }),
  confirmPrice: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/confirm',
    summary: 'Confirm the price and fee that the buyer saw, and charge that fee',
    access: 'bookingBuyer',
    input: v.object({
      bookingId: Id,
      negotiatedCents: Integer,
      feeCents: Integer,
      /** Needed when the saving is above 30 %. */
      largeSavingConfirmed: v.optional(v.boolean(), false),
    }),
  }),
  payFee: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/pay',
    summary: 'Charge the fee again after a declined card',
    access: 'bookingBuyer',
    input: OneBooking,
  }),
};
