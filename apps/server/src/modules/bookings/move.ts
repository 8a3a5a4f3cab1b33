import type { TimelineEvent } from '@vigie/api';
import { decideMove, holdsSlot, pendingDeadlines, type Actor, type Move } from '@vigie/domain';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import { refusal } from '../../infra/refusal';
import { notify } from '../notifications';
import { freeSlot } from '../specialists';
import type { LockedBooking } from './lock-booking';
import { NOTICES } from './notices';

type Columns = Partial<Selectable<Tables['bookings']>>;
type Facts = Omit<Columns, 'status' | 'movedAt' | 'nextDeadlineAt'>;

export const NO_PROPOSAL = { proposedSlotStart: null, slotProposedBy: null };

/** Refuses now what `move` would refuse later, for a use case that has more to check between. */
export function checkMove(
  tx: Transaction,
  booking: LockedBooking,
  name: Move,
  actor: Actor,
): LockedBooking['status'] {
  const decision = decideMove(booking, name, actor, tx.clock.now());
  if (!decision.ok) throw refusal(decision.refusal);
  return decision.to;
}

/** The only place where a status changes. */
export async function move(
  tx: Transaction,
  booking: LockedBooking,
  name: Move,
  actor: Actor,
  facts: Facts = {},
): Promise<LockedBooking> {
  const status = checkMove(tx, booking, name, actor);
  const now = tx.clock.now();
  const moved = await write(tx, booking, {
    ...facts,
    ...(status === 'no_purchase' && { feeCents: 0 }),
    ...(status !== 'accepted' && NO_PROPOSAL),
    status,
    movedAt: now,
    deadlinesHandledUntil: now,
  });
  if (!holdsSlot(status)) await freeSlot(tx, booking.slotId);
  await record(tx, moved, name, actor);
  return moved;
}

/** Notes a fact that is not a move, such as a charge having failed. */
export function amend(
  tx: Transaction,
  booking: LockedBooking,
  facts: Facts,
): Promise<LockedBooking> {
  return write(tx, booking, facts);
}

/** Adds the timeline's entry, and tells whoever should know. */
export async function record(
  tx: Transaction,
  booking: LockedBooking,
  name: TimelineEvent['move'],
  actor: Actor,
): Promise<void> {
  const { id: bookingId, status, negotiatedCents, movedAt: at } = booking;
  await tx.db
    .insertInto('bookingEvents')
    .values({ bookingId, move: name, actor, status, negotiatedCents, at })
    .execute();
  const [to, kind] = NOTICES[name] ?? [];
  // Nobody is told of what they have just done themselves.
  if (to && kind)
    await notify(
      tx,
      booking,
      to.filter((role) => role !== actor),
      kind,
    );
}

async function write(
  tx: Transaction,
  booking: LockedBooking,
  columns: Columns,
): Promise<LockedBooking> {
  const next = { ...booking, ...columns };
  const nextDeadlineAt = pendingDeadlines(next, next.deadlinesHandledUntil)[0]?.at ?? null;
  await tx.db
    .updateTable('bookings')
    .set({ ...columns, nextDeadlineAt })
    .where('id', '=', booking.id)
    .execute();
  await announce(tx, booking);
  return { ...next, nextDeadlineAt };
}

/** Has both parties' screens fetch the booking again, once the transaction commits. */
export async function announce(tx: Transaction, booking: LockedBooking): Promise<void> {
  await tx.broadcast({
    to: [booking.buyerId, booking.specialistId],
    event: { type: 'booking.changed', bookingId: booking.id },
  });
}
