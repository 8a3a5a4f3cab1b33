import type { NotificationKind, TimelineEvent } from '@vigie/api';
import { ROLES, type Role } from '@vigie/domain';

type Notice = readonly [to: readonly Role[], kind: NotificationKind];

/** Who is told of each move. One that is absent only shows in the timeline. */
export const NOTICES: Partial<Record<TimelineEvent['move'], Notice>> = {
  request: [['specialist'], 'booking.requested'],
  accept: [['buyer'], 'booking.accepted'],
  decline: [['buyer'], 'booking.declined'],
  expire: [ROLES, 'booking.expired'],
  cancel: [['specialist'], 'booking.cancelled'],
  withdrawFromContract: [['specialist'], 'booking.cancelled'],
  correctPrice: [ROLES, 'price.corrected'],
  endWithoutFee: [ROLES, 'booking.no_purchase'],
  reportNoShow: [['specialist'], 'booking.cancelled'],
  withdraw: [['buyer'], 'booking.cancelled'],
  lapseVisit: [ROLES, 'booking.cancelled'],
  lapseInspection: [ROLES, 'booking.cancelled'],
  proposeSlot: [ROLES, 'slot.proposed'],
  acceptSlot: [ROLES, 'slot.accepted'],
  refuseSlot: [ROLES, 'slot.refused'],
  start: [['buyer'], 'inspection.started'],
  submitReport: [['buyer'], 'report.delivered'],
  enterPrice: [['buyer'], 'price.entered'],
  disputePrice: [['specialist'], 'price.disputed'],
  confirmPrice: [['specialist'], 'price.confirmed'],
  walkAway: [['specialist'], 'booking.no_purchase'],
  lapseNegotiation: [ROLES, 'booking.no_purchase'],
  recordPayment: [ROLES, 'payment.succeeded'],
};
