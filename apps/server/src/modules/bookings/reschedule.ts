import type { Booking, contract, InputOf, Slot } from '@vigie/api';
import type { Role } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Scope, Transaction } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { freeSlot, lockAgenda, readAgenda, requireFree, slotsOf, takeSlot } from '../specialists';
import { lockBooking } from './lock-booking';
import { checkMove, move, NO_PROPOSAL } from './move';
import { getBooking } from './read-bookings';

type AtSlot = InputOf<typeof contract.proposeSlot>;

/** Whoever has got hold of a booking is one of its parties, and so has a role. */
const roleOf = ({ role }: Caller): Role => role ?? 'buyer';

export async function listOtherSlots(
  scope: Scope,
  party: Caller,
  input: { bookingId: string },
): Promise<{ slots: Slot[] }> {
  const { specialist } = await getBooking(scope, party, input);
  return { slots: slotsOf(await readAgenda(scope, specialist.id), scope.clock.now()) };
}

/** A proposal holds nothing, so that one left unanswered costs the specialist no other booking. */
export async function proposeSlot(tx: Transaction, party: Caller, input: AtSlot): Promise<Booking> {
  const booking = await lockBooking(tx, input.bookingId, party);
  const proposedSlotStart = new Date(input.slotStart);
  checkMove(tx, booking, 'proposeSlot', roleOf(party));
  requireFree(await readAgenda(tx, booking.specialistId), proposedSlotStart, tx.clock.now());
  await move(tx, booking, 'proposeSlot', roleOf(party), {
    proposedSlotStart,
    slotProposedBy: roleOf(party),
  });
  return getBooking(tx, party, input);
}

export async function acceptSlot(tx: Transaction, party: Caller, input: AtSlot): Promise<Booking> {
  const booking = await lockBooking(tx, input.bookingId, party);
  checkMove(tx, booking, 'acceptSlot', roleOf(party));
  // The other party may have proposed yet another while this one was being read.
  if (booking.proposedSlotStart?.toISOString() !== input.slotStart)
    throw refusal('move_not_allowed');

  const slotStart = booking.proposedSlotStart;
  const slotId = await takeSlot(tx, await lockAgenda(tx, booking.specialistId), slotStart);
  await freeSlot(tx, booking.slotId);
  await move(tx, { ...booking, slotStart }, 'acceptSlot', roleOf(party), {
    ...NO_PROPOSAL,
    slotId,
  });
  return getBooking(tx, party, input);
}

export async function refuseSlot(
  tx: Transaction,
  party: Caller,
  input: { bookingId: string },
): Promise<Booking> {
  await move(
    tx,
    await lockBooking(tx, input.bookingId, party),
    'refuseSlot',
    roleOf(party),
    NO_PROPOSAL,
  );
  return getBooking(tx, party, input);
}
