import { randomInt } from 'node:crypto';
import type { Booking, contract, InputOf } from '@vigie/api';
import { CURRENT_CHECKLIST_VERSION, ENDED_STATUSES, latestModelYear, LIMITS } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Transaction } from '../../infra/context';
import { invalidField, refusal } from '../../infra/refusal';
import { requireCard } from '../cards';
import { communeOf } from '../places';
import { holdSlot } from '../specialists';
import { lockBooking } from './lock-booking';
import { amend, record } from './move';
import { getBooking } from './read-bookings';

export async function createBooking(
  tx: Transaction,
  buyer: Caller,
  request: InputOf<typeof contract.createBooking>,
): Promise<Booking> {
  const { specialistId, rateBp, askingCents, seller, location } = request;
  const now = tx.clock.now();
  if (request.vehicle.year > latestModelYear(now))
    throw invalidField('vehicle.year', 'year_too_high');
  const commune = communeOf(location);
  await checkBuyer(tx, buyer);

  const start = new Date(request.slotStart);
  const held = await holdSlot(tx, { specialistId, rateBp, start, car: location });
  const { street, lat, lng } = location;
  const vehicle = await tx.db
    .insertInto('vehicles')
    .values({ ...request.vehicle, commune, street, lat, lng })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id } = await tx.db
    .insertInto('bookings')
    .values({
      ...held,
      reference: newReference(),
      status: 'requested',
      buyerId: buyer.id,
      specialistId,
      vehicleId: vehicle.id,
      sellerName: seller.name,
      sellerPhone: seller.phone,
      questions: request.questions,
      askingCents,
      rateBp,
      platformShareBp: tx.settings.platformShareBp,
      checklistVersion: CURRENT_CHECKLIST_VERSION,
      createdAt: now,
      movedAt: now,
      deadlinesHandledUntil: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  // Sets the first deadline, and announces the booking to both parties.
  const booking = await amend(tx, await lockBooking(tx, id, buyer), {});
  await record(tx, booking, 'request', 'buyer');
  return getBooking(tx, buyer, { bookingId: id });
}

/** Locks the buyer, so that requests sent at once are counted one after the other. */
async function checkBuyer(tx: Transaction, buyer: Caller): Promise<void> {
  const { phone, billingAddress } = await tx.db
    .selectFrom('users')
    .select(['phone', 'billingAddress'])
    .where('id', '=', buyer.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!phone || !billingAddress) throw refusal('profile_incomplete');
  await requireCard(tx, buyer.id);

  const open = await tx.db
    .selectFrom('bookings')
    .select('status')
    .where('buyerId', '=', buyer.id)
    .where('status', 'not in', ENDED_STATUSES)
    .execute();
  const unanswered = open.filter(({ status }) => status === 'requested');
  if (unanswered.length >= LIMITS.unansweredBookings) throw refusal('too_many_unanswered');
  if (open.length >= LIMITS.openBookings) throw refusal('too_many_open');
}

/** No vowels, so no words, and nothing that looks like something else. */
const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

function newReference(): string {
  return 'xxxxx-xxxxx'.replace(/x/g, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  );
}
