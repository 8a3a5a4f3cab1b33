import type { BookingFacts, Powertrain } from '@vigie/domain';
import type { Selectable } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import { refusal } from '../../infra/refusal';

export type LockedBooking = Selectable<Tables['bookings']> &
  BookingFacts &
  Powertrain & { make: string; model: string };

export function partyColumn(caller: Caller): 'buyerId' | 'specialistId' {
  return caller.role === 'specialist' ? 'specialistId' : 'buyerId';
}

/** Someone else's booking gets the same answer as one that does not exist. */
export async function lockBooking(
  { db }: Transaction,
  bookingId: string,
  party: Caller | 'system',
): Promise<LockedBooking> {
  const byId = db.selectFrom('bookings').where('bookings.id', '=', bookingId);
  const own = party === 'system' ? byId : byId.where(partyColumn(party), '=', party.id);
  // Locked alone: a join would lose the row if its slot changed while this waited for the lock.
  await own
    .select('id')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => refusal('not_found'));
  return byId
    .innerJoin('slots', 'slots.id', 'slotId')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .selectAll('bookings')
    .select(['startsAt as slotStart', 'make', 'model', 'fuel', 'gearbox'])
    .executeTakeFirstOrThrow();
}
