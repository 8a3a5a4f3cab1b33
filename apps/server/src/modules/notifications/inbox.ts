import type { contract, InputOf, OutputOf } from '@vigie/api';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { pageOf } from '../../infra/database/paging';

function positionOf(notificationId: string): RawBuilder<number> {
  return sql`(select position from notifications where id = ${notificationId})`;
}

export async function listNotifications(
  { db }: Scope,
  caller: Caller,
  { cursor, limit }: InputOf<typeof contract.listNotifications>,
): Promise<OutputOf<typeof contract.listNotifications>> {
  const own = db.selectFrom('notifications').where('userId', '=', caller.id);
  const rows = await (cursor ? own.where('position', '<', positionOf(cursor)) : own)
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('users', 'users.id', caller.role === 'buyer' ? 'specialistId' : 'buyerId')
    .select(['notifications.id', 'notifications.createdAt', 'kind', 'bookingId', 'readAt'])
    .select(['make', 'model', 'firstName as otherParty'])
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const { unread } = await own
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

  const { page, nextCursor } = pageOf(rows, limit);
  const notifications = page.map(({ make, model, readAt, createdAt, ...rest }) => ({
    ...rest,
    car: `${make} ${model}`,
    read: readAt !== null,
    createdAt: createdAt.toISOString(),
  }));
  return { notifications, unread, nextCursor };
}

export async function markNotificationsRead(
  { db, clock }: Scope,
  caller: Caller,
  { upToId }: InputOf<typeof contract.markNotificationsRead>,
): Promise<{ done: true }> {
  await db
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where('userId', '=', caller.id)
    .where('readAt', 'is', null)
    .where('position', '<=', positionOf(upToId))
    .execute();
  return { done: true };
}
