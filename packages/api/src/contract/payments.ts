import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { Booking } from './booking';
import { aMove, OneBooking } from './bookings';
import { Done, Id, Integer, Nothing } from './primitives';

/** The local provider's cards. Each stands for an outcome; none has a real number. */
export const TEST_CARDS = [
  'test_success',
  'test_declined',
  'test_insufficient_funds',
  'test_expired',
  'test_3d_secure',
  'test_timeout_before',
  'test_timeout_after',
  'test_callback_late',
  'test_callback_doubled',
  'test_callback_lost',
  'test_transfer_fails',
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
  removeCard: endpoint({
    method: 'DELETE',
    path: '/me/card',
    summary: 'Remove one’s card',
    access: 'buyer',
    input: Nothing,
    output: Done,
  }),
  getInvoicePdf: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/invoice/pdf',
    summary: 'Have the invoice or a credit note made into a PDF; ask again until there is a link',
    access: 'bookingParty',
    input: v.object({ bookingId: Id, number: v.pipe(v.string(), v.maxLength(40)) }),
    output: v.object({ url: v.nullable(v.string()) }),
  }),
  completePaymentAction: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/payment/action',
    summary: 'Pass on the answer to the bank’s 3-D Secure challenge',
    access: 'bookingBuyer',
    input: v.object({ bookingId: Id, response: v.pipe(v.string(), v.maxLength(500)) }),
    output: Booking,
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
