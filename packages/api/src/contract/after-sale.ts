import { CLAIM_STATUSES, LIMITS, valueFields } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { aMove, OneBooking } from './bookings';
import { Code, Id, Instant, Integer } from './primitives';

const Written = v.pipe(valueFields.note, v.nonEmpty('required'));

export const Claim = v.object({
  id: Id,
  status: v.picklist(CLAIM_STATUSES),
  description: v.string(),
  /** The checkpoint that it contests, if any. */
  code: v.nullable(v.string()),
  pictures: v.array(v.object({ url: v.string(), thumbnailUrl: v.string() })),
  createdAt: Instant,
  /** The specialist's. */
  reply: v.nullable(v.string()),
  decision: v.nullable(v.object({ reason: v.string(), refundCents: Integer, at: Instant })),
});
export type Claim = v.InferOutput<typeof Claim>;

/** Newest first. */
const Claims = v.object({ claims: v.array(Claim) });

export const afterSale = {
  withdrawFromContract: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/withdrawal',
    summary:
      'Withdraw from the contract within 14 days: cancels before the start, and else goes to support',
    access: 'bookingBuyer',
    input: OneBooking,
  }),
  listClaims: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/claims',
    summary: 'List a booking’s guarantee claims',
    access: 'bookingParty',
    input: OneBooking,
    output: Claims,
  }),
  fileClaim: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/claims',
    summary: 'Claim under the guarantee for a fault that the inspection should have found',
    access: 'bookingBuyer',
    input: v.object({
      bookingId: Id,
      description: Written,
      code: v.nullable(Code),
      /** From `uploadDocument`. */
      pictureIds: v.pipe(v.array(Id), v.maxLength(LIMITS.documents)),
    }),
    output: Claims,
  }),
  replyToClaim: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/claims/reply',
    summary: 'Give one’s side of the open claim',
    access: 'bookingSpecialist',
    input: v.object({ bookingId: Id, reply: Written }),
    output: Claims,
  }),
  leaveReview: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/review',
    summary: 'Review the specialist, once',
    access: 'bookingBuyer',
    input: v.object({
      bookingId: Id,
      rating: v.pipe(Integer, v.minValue(1, 'pick_stars'), v.maxValue(5)),
      comment: valueFields.note,
    }),
  }),
  replyToReview: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/review/reply',
    summary: 'Reply to the review, in public',
    access: 'bookingSpecialist',
    input: v.object({ bookingId: Id, reply: Written }),
  }),
  flagReview: endpoint({
    ...aMove,
    path: '/bookings/:bookingId/review/flag',
    summary: 'Ask support to look at the review, which stays up meanwhile',
    access: 'bookingSpecialist',
    input: v.object({ bookingId: Id, message: Written }),
  }),
};
