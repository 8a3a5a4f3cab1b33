export const BOOKING_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'cancelled',
  'in_progress',
  'report_delivered',
  'negotiating',
  'price_confirmed',
  'paid',
  'closed',
  'no_purchase',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const ENDED_STATUSES: readonly BookingStatus[] = [
  'declined',
  'cancelled',
  'closed',
  'no_purchase',
];

export function isOpen(status: BookingStatus): boolean {
  return !ENDED_STATUSES.includes(status);
}

export function holdsSlot(status: BookingStatus): boolean {
  return status !== 'declined' && status !== 'cancelled';
}

/** Phone numbers and the exact address are shared from acceptance until the booking ends. */
export function sharesContacts(status: BookingStatus): boolean {
  return status !== 'requested' && isOpen(status);
}
