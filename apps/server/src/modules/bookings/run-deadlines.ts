import { dueDeadline, ROLES } from '@vigie/domain';
import type { Job, Transaction } from '../../infra/context';
import { notify } from '../notifications';
import { openTicket } from '../support';
import { lockBooking } from './lock-booking';
import { amend, move } from './move';

/** Deadlines live on the bookings, so a sweep after any outage finds all that it missed. */
export const runDeadlines: Job = {
  name: 'run-deadlines',
  cron: '* * * * *',
  run: async (ctx) => {
    const due = await ctx.db
      .selectFrom('bookings')
      .select('id')
      .where('nextDeadlineAt', '<=', ctx.clock.now())
      .orderBy('nextDeadlineAt')
      .execute();
    for (const { id: bookingId } of due) {
      // One booking in trouble must not hold up the others.
      await ctx
        .transaction((tx) => actOnDeadline(tx, bookingId))
        .catch((err: unknown) => ctx.log.error({ err, bookingId }, 'deadline failed'));
    }
  },
};

/** Decides under the lock, since a person or another server may have acted meanwhile. */
async function actOnDeadline(tx: Transaction, bookingId: string): Promise<void> {
  const booking = await lockBooking(tx, bookingId, 'system');
  const now = tx.clock.now();
  const deadline = dueDeadline(booking, booking.deadlinesHandledUntil, now);

  if (deadline && 'move' in deadline) {
    await move(tx, booking, deadline.move, 'system');
    return;
  }
  if (deadline && 'ticket' in deadline) await openTicket(tx, bookingId, deadline.ticket);
  if (deadline && 'remind' in deadline) {
    const awaited = booking.negotiatedCents === null ? 'specialist' : 'buyer';
    const roles = deadline.remind === 'visit' ? ROLES : ([awaited] as const);
    await notify(tx, booking, roles, `reminder.${deadline.remind}`);
  }
  await amend(tx, booking, { deadlinesHandledUntil: now });
}
