/** Why a specialist gives up a job that they accepted. */
export const WITHDRAWAL_REASONS = ['car_sold', 'seller_absent', 'unavailable', 'other'] as const;

/** Why a buyer does not buy after a favourable opinion. */
export const NO_PURCHASE_REASONS = [
  'price_too_high',
  'findings',
  'car_sold',
  'found_another',
  'other',
] as const;

export const END_REASONS = [...new Set([...WITHDRAWAL_REASONS, ...NO_PURCHASE_REASONS])];
export type EndReason = (typeof END_REASONS)[number];
