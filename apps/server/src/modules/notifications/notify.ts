import type { NotificationKind } from '@vigie/api';
import type { Role } from '@vigie/domain';
import type { Transaction } from '../../infra/context';

/** Stored first, so that it reaches someone whose socket is closed. */
export async function notify(
  tx: Transaction,
  booking: { id: string; buyerId: string; specialistId: string },
  roles: readonly Role[],
  kind: NotificationKind,
): Promise<void> {
  for (const role of roles) {
    const about = { kind, bookingId: booking.id, userId: booking[`${role}Id`] };
    const { id } = await tx.db
      .insertInto('notifications')
      .values({ ...about, createdAt: tx.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    const event = { type: 'notification', notificationId: id, ...about } as const;
    await tx.broadcast({ to: [about.userId], event });
  }
}
