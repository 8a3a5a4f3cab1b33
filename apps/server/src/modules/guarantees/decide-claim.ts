import { ROLES } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import { invalidField, refusal } from '../../infra/refusal';
import { announce, lockBooking } from '../bookings';
import { notify } from '../notifications';
import { refund } from '../payments';

type Decision = { bookingId: string; claimId: string; reason: string } & (
  { status: 'accepted'; refundCents: number } | { status: 'rejected' }
);

/** For staff. A claim is decided once, and both parties read the reason. */
export async function decideClaim(tx: Transaction, decision: Decision): Promise<void> {
  const { bookingId, claimId: id, status, reason } = decision;
  const refundCents = status === 'accepted' ? decision.refundCents : 0;
  if (reason.trim() === '') throw invalidField('reason', 'required');

  const booking = await lockBooking(tx, bookingId, 'system');
  await tx.db
    .updateTable('claims')
    .set({ status, decisionReason: reason, refundCents, decidedAt: tx.clock.now() })
    .where((eb) => eb.and({ id, bookingId, status: 'open' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal('move_not_allowed'));
  if (refundCents > 0) await refund(tx, { id, bookingId, amountCents: refundCents, reason });
  await notify(tx, booking, ROLES, 'claim.decided');
  await announce(tx, booking);
}
