import type { Booking, contract, InputOf } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { notify } from '../notifications';
import { communeOf } from '../places';
import { covers, distanceTo, readAgenda } from '../specialists';
import { lockBooking } from './lock-booking';
import { move } from './move';
import { getBooking } from './read-bookings';

export async function giveAddress(
  tx: Transaction,
  buyer: Caller,
  input: InputOf<typeof contract.giveAddress>,
): Promise<Booking> {
  const { street, lat, lng } = input.location;
  const booking = await lockBooking(tx, input.bookingId, buyer);
  const commune = communeOf(input.location);
  const specialist = await readAgenda(tx, booking.specialistId);

  // A little outside the radius is for the specialist to judge; this far, it is another booking.
  const distanceKm = distanceTo(specialist, input.location);
  if (distanceKm > specialist.radiusKm + LIMITS.radiusKm.max) throw refusal('out_of_range');
  const beyondRadius = !covers(specialist, input.location);

  await move(tx, booking, 'giveAddress', 'buyer', { distanceKm, beyondRadius });
  await tx.db
    .updateTable('vehicles')
    .set({ commune, street, lat, lng })
    .where('id', '=', booking.vehicleId)
    .execute();
  await notify(
    tx,
    booking,
    ['specialist'],
    beyondRadius ? 'address.beyond_radius' : 'address.given',
  );
  return getBooking(tx, buyer, input);
}
