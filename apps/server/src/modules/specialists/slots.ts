import type { Slot } from '@vigie/api';
import { after } from '@vigie/domain';
import type { Scope, Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { withAgendas, type Listed } from './listed';
import { freeSlots, SLOT_MS, type Agenda } from './weekly-slots';

/** Whatever their status: a specialist who has paused still has their bookings to see to. */
export function readAgenda(scope: Scope, specialistId: string): Promise<Listed> {
  return withAgendas(scope)
    .where('userId', '=', specialistId)
    .executeTakeFirstOrThrow(() => refusal('specialist_unavailable'));
}

/** Locked first and read after, so that the agenda includes whoever got here just before. */
export async function lockAgenda(tx: Transaction, specialistId: string): Promise<Listed> {
  await tx.db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('userId', '=', specialistId)
    .forNoKeyUpdate()
    .execute();
  return readAgenda(tx, specialistId);
}

export function slotsOf(agenda: Agenda, now: Date): Slot[] {
  return Array.from(freeSlots(agenda, now), (start) => ({
    start: start.toISOString(),
    end: after(start, SLOT_MS).toISOString(),
  }));
}

function offers(agenda: Agenda, start: Date, now: Date): boolean {
  for (const slot of freeSlots(agenda, now)) {
    if (slot >= start) return slot.getTime() === start.getTime();
  }
  return false;
}

export function requireFree(agenda: Agenda, start: Date, now: Date): void {
  if (offers(agenda, start, now)) return;
  throw refusal(offers({ ...agenda, taken: [] }, start, now) ? 'slot_taken' : 'slot_unavailable');
}

/** For an agenda from `lockAgenda`. Answers with the slot's id. */
export async function takeSlot(tx: Transaction, agenda: Listed, start: Date): Promise<string> {
  requireFree(agenda, start, tx.clock.now());
  const slot = await tx.db
    .insertInto('slots')
    .values({
      specialistId: agenda.userId,
      startsAt: start,
      endsAt: after(start, SLOT_MS),
      booked: true,
    })
    .onConflict((c) => c.columns(['specialistId', 'startsAt']).doUpdateSet({ booked: true }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return slot.id;
}

export async function freeSlot({ db }: Transaction, slotId: string): Promise<void> {
  await db.updateTable('slots').set({ booked: false }).where('id', '=', slotId).execute();
}
