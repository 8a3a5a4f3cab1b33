import { after, type Point } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { readListed } from './get-specialist';
import { covers, distanceTo } from './listed';
import { freeSlots, SLOT_MS, type Agenda } from './weekly-slots';

/** What the buyer saw on their screen. */
interface Offer {
  specialistId: string;
  rateBp: number;
  start: Date;
  car: Point;
}

/** Takes the slot if the offer still stands. */
export async function holdSlot(
  tx: Transaction,
  { specialistId, rateBp, start, car }: Offer,
): Promise<{ slotId: string; distanceKm: number }> {
  // Locked first and read after, so that the agenda includes whoever got here just before.
  await tx.db
    .selectFrom('specialistProfiles')
    .select('userId')
    .where('userId', '=', specialistId)
    .forNoKeyUpdate()
    .execute();
  const specialist = await readListed(tx, specialistId);
  if (!covers(specialist, car)) throw refusal('out_of_range');
  if (specialist.rateBp !== rateBp) throw refusal('rate_changed', { rateBp: specialist.rateBp });

  const now = tx.clock.now();
  if (!offers(specialist, start, now)) {
    const wasOffered = offers({ ...specialist, taken: [] }, start, now);
    throw refusal(wasOffered ? 'slot_taken' : 'slot_unavailable');
  }

  const slot = await tx.db
    .insertInto('slots')
    .values({ specialistId, startsAt: start, endsAt: after(start, SLOT_MS), booked: true })
    .onConflict((c) => c.columns(['specialistId', 'startsAt']).doUpdateSet({ booked: true }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { slotId: slot.id, distanceKm: distanceTo(specialist, car) };
}

export async function freeSlot({ db }: Transaction, slotId: string): Promise<void> {
  await db.updateTable('slots').set({ booked: false }).where('id', '=', slotId).execute();
}

function offers(agenda: Agenda, start: Date, now: Date): boolean {
  for (const slot of freeSlots(agenda, now)) {
    if (slot >= start) return slot.getTime() === start.getTime();
  }
  return false;
}
