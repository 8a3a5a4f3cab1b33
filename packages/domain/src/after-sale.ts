import { isGuaranteed } from './guarantee';
import type { BookingFacts } from './lifecycle/facts';
import { holdsSlot, type BookingStatus } from './lifecycle/statuses';
import { coolingOffEnd } from './lifecycle/time-limits';

export const CLAIM_STATUSES = ['open', 'accepted', 'rejected'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export function canBeReviewed(status: BookingStatus): boolean {
  return status === 'paid' || status === 'closed' || status === 'no_purchase';
}

/** Why a claim cannot be filed now, or null if it can. */
export function claimRefusal(
  guaranteeUntil: Date | null,
  claims: readonly { status: ClaimStatus }[],
  now: Date,
): 'too_early' | 'guarantee_over' | 'claim_already_open' | null {
  if (!guaranteeUntil) return 'too_early';
  if (!isGuaranteed(guaranteeUntil, now)) return 'guarantee_over';
  return claims.some(({ status }) => status === 'open') ? 'claim_already_open' : null;
}

/** Before the inspection starts this cancels the booking; afterwards, it goes to support. */
export function canWithdrawFromContract(booking: BookingFacts, now: Date): boolean {
  return holdsSlot(booking.status) && now < coolingOffEnd(booking);
}
