import type { Point } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { covers, distanceTo } from './listed';
import { lockAgenda, takeSlot } from './slots';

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
  const specialist = await lockAgenda(tx, specialistId);
  if (specialist.status !== 'approved' || !specialist.available)
    throw refusal('specialist_unavailable');
  if (!covers(specialist, car)) throw refusal('out_of_range');
  if (specialist.rateBp !== rateBp) throw refusal('rate_changed', { rateBp: specialist.rateBp });
  return { slotId: await takeSlot(tx, specialist, start), distanceKm: distanceTo(specialist, car) };
}
