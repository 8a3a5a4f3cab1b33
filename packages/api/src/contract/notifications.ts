import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { Done, Id, Instant, Integer, nextCursor, paging } from './primitives';

export const NOTIFICATION_KINDS = [
  'booking.requested',
  'booking.accepted',
  'booking.declined',
  'booking.expired',
  'booking.cancelled',
  'booking.no_purchase',
  'address.given',
  'address.beyond_radius',
  'slot.proposed',
  'slot.accepted',
  'slot.refused',
  'inspection.started',
  'report.delivered',
  'price.entered',
  'price.disputed',
  'price.confirmed',
  'payment.failed',
  'payment.succeeded',
  'payment.action',
  'payment.refunded',
  'price.corrected',
  'withdrawal.acknowledged',
  'claim.filed',
  'claim.replied',
  'claim.decided',
  'review.left',
  'reminder.visit',
  'reminder.negotiation',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const Notification = v.object({
  id: Id,
  kind: v.picklist(NOTIFICATION_KINDS),
  bookingId: Id,
  /** "Peugeot 308". */
  car: v.string(),
  /** The first name of the booking's other party. */
  otherParty: v.string(),
  createdAt: Instant,
  read: v.boolean(),
});
export type Notification = v.InferOutput<typeof Notification>;

export const notifications = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List one’s notifications, newest first',
    access: 'signedIn',
    input: v.object(paging),
    output: v.object({ notifications: v.array(Notification), unread: Integer, nextCursor }),
  }),
  markNotificationsRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark a notification, and all before it, as read',
    access: 'signedIn',
    input: v.object({ upToId: Id }),
    output: Done,
  }),
};
