import type { Booking } from '@vigie/api';
import { publicName, sharesContacts } from '@vigie/domain';
import type { Selectable } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Tables } from '../../infra/database/engine';

export type Person = Pick<Selectable<Tables['users']>, 'id' | 'firstName' | 'lastName' | 'phone'>;

export type BookingRow = Selectable<Tables['bookings']> &
  Omit<Tables['vehicles'], 'id'> &
  Pick<Tables['slots'], 'startsAt' | 'endsAt'> &
  Pick<Booking, 'timeline' | 'payment' | 'invoice' | 'creditNotes' | 'review'> & {
    buyer: Person;
    specialist: Person;
  };

/** Names each field that leaves the server, and holds back what this party may not see yet. */
export function bookingView(row: BookingRow, caller: Caller): Booking {
  const shared = sharesContacts(row.status);
  const seesWhereabouts = shared || caller.id === row.buyerId;
  const { make, model, year, fuel, gearbox, engine, mileageKm, plate, vin, listingUrl } = row;
  const { street, lat, lng, proposedSlotStart, slotProposedBy } = row;

  const party = (person: Person): Booking['buyer'] => ({
    id: person.id,
    firstName: person.firstName,
    name: publicName(person),
    phone: shared ? person.phone : null,
  });

  return {
    id: row.id,
    reference: row.reference,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    movedAt: row.movedAt.toISOString(),
    buyer: party(row.buyer),
    specialist: party(row.specialist),
    vehicle: { make, model, year, fuel, gearbox, engine, mileageKm, plate, vin, listingUrl },
    place: seesWhereabouts ? { ...row.commune, street, lat, lng } : row.commune,
    seller: seesWhereabouts
      ? { name: row.sellerName, phone: row.sellerPhone }
      : { name: null, phone: null },
    slot: { start: row.startsAt.toISOString(), end: row.endsAt.toISOString() },
    distanceKm: Math.round(row.distanceKm),
    proposal: proposedSlotStart &&
      slotProposedBy && { slotStart: proposedSlotStart.toISOString(), by: slotProposedBy },
    beyondRadius: row.beyondRadius,
    questions: row.questions,
    askingCents: row.askingCents,
    rateBp: row.rateBp,
    platformShareBp: row.platformShareBp,
    checklistVersion: row.checklistVersion,
    opinion: row.opinion,
    reportDeliveredAt: row.reportDeliveredAt?.toISOString() ?? null,
    guaranteeUntil: row.guaranteeUntil?.toISOString() ?? null,
    negotiatedCents: row.negotiatedCents,
    feeCents: row.feeCents,
    outcomeNote: row.outcomeNote,
    disputed: row.disputed,
    endReason: row.endReason,
    endNote: row.endNote,
    payment: row.payment,
    invoice: row.invoice,
    creditNotes: row.creditNotes,
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
    reviewed: row.reviewed,
    // That it was flagged is between the specialist and support.
    review: row.review && {
      ...row.review,
      flagged: row.review.flagged && caller.id === row.specialistId,
    },
    timeline: row.timeline,
  };
}
