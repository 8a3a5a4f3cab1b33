import { specialistShare } from '@vigie/domain';
import type { Job, Transaction } from '../../infra/context';
import type { LockedBooking } from '../bookings';

export async function startTransfer(
  tx: Transaction,
  booking: LockedBooking,
  payment: { id: string; amountCents: number },
): Promise<void> {
  const amountCents = specialistShare(payment.amountCents, booking.platformShareBp);
  if (amountCents === 0) return;

  const accountId = tx.db
    .selectFrom('specialistProfiles')
    .select('paymentAccountId')
    .where('userId', '=', booking.specialistId);
  const { id } = await tx.db
    .insertInto('transfers')
    .values({ paymentId: payment.id, accountId, amountCents })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.enqueue(transferShare, { transferId: id });
}

/** Apart from the booking, which closes whether or not this has gone through yet. */
export const transferShare: Job<{ transferId: string }> = {
  name: 'transfer-share',
  run: async ({ db, clock, paymentProvider }, { transferId: key }) => {
    const transfer = await db
      .selectFrom('transfers')
      .select(['accountId', 'amountCents'])
      .where('id', '=', key)
      .executeTakeFirstOrThrow();

    const outcome =
      (await paymentProvider.lookup(key)) ??
      (await paymentProvider.transferToSpecialist({ key, ...transfer }));
    if (outcome.status !== 'succeeded') throw new Error(`Transfer ${key} is ${outcome.status}`);

    await db
      .updateTable('transfers')
      .set({ processorRef: outcome.reference, sentAt: clock.now() })
      .where('id', '=', key)
      .where('sentAt', 'is', null)
      .execute();
  },
};
