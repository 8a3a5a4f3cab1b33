import type { Booking, contract, InputOf, OutputOf } from '@vigie/api';
import { ENDED_STATUSES } from '@vigie/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import { olderThan, pageOf } from '../../infra/database/paging';
import { refusal } from '../../infra/refusal';
import { bookingView, type BookingRow, type Person } from './booking-view';
import { partyColumn } from './lock-booking';

function instant(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function person(idColumn: string): RawBuilder<Person> {
  return sql`(
    select json_build_object('id', id, 'firstName', first_name, 'lastName', last_name, 'phone', phone)
    from users where id = ${sql.ref(idColumn)}
  )`;
}

const timeline = sql<Booking['timeline']>`(
  select json_agg(
    json_build_object('move', move, 'actor', actor, 'status', status, 'at', ${instant('at')})
    order by position
  )
  from booking_events where booking_id = bookings.id
)`;

const payment = sql<Booking['payment']>`(
  select json_build_object(
    'status', status, 'declineReason', decline_reason, 'startedAt', ${instant('createdAt')},
    'needsAction', needs_action and status = 'pending'
  )
  from payments where booking_id = bookings.id order by attempt desc limit 1
)`;

const invoiceFields = sql`json_build_object(
  'number', number, 'amountCents', amount_cents, 'vatCents', vat_cents,
  'issuedAt', ${instant('issuedAt')}, 'test', test
)`;

const invoice = sql<Booking['invoice']>`(
  select ${invoiceFields} from invoices where booking_id = bookings.id and corrects is null
)`;

const creditNotes = sql<Booking['creditNotes']>`(
  select coalesce(json_agg(${invoiceFields} order by number), '[]')
  from invoices where booking_id = bookings.id and corrects is not null
)`;

const review = sql<Booking['review']>`(
  select json_build_object('rating', rating, 'comment', comment, 'reply', reply, 'flagged', flagged)
  from reviews where booking_id = bookings.id
)`;

/** One query gives the whole of a booking. */
function ownBookings(
  { db }: Scope,
  caller: Caller,
): SelectQueryBuilder<Tables, 'bookings' | 'vehicles' | 'slots', BookingRow> {
  return db
    .selectFrom('bookings')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('slots', 'slots.id', 'slotId')
    .selectAll('bookings')
    .select(['make', 'model', 'year', 'fuel', 'gearbox', 'mileageKm', 'plate', 'listingUrl'])
    .select(['engine', 'vin', 'commune', 'street', 'lat', 'lng', 'startsAt', 'endsAt'])
    .select([
      person('bookings.buyerId').as('buyer'),
      person('bookings.specialistId').as('specialist'),
    ])
    .select([timeline.as('timeline'), payment.as('payment'), invoice.as('invoice')])
    .select([creditNotes.as('creditNotes'), review.as('review')])
    .where(`bookings.${partyColumn(caller)}`, '=', caller.id);
}

export async function getBooking(
  scope: Scope,
  caller: Caller,
  { bookingId }: { bookingId: string },
): Promise<Booking> {
  const row = await ownBookings(scope, caller)
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow(() => refusal('not_found'));
  return bookingView(row, caller);
}

export async function listBookings(
  scope: Scope,
  caller: Caller,
  input: InputOf<typeof contract.listBookings>,
): Promise<OutputOf<typeof contract.listBookings>> {
  const rows = await ownBookings(scope, caller)
    .where('status', input.scope === 'ended' ? 'in' : 'not in', ENDED_STATUSES)
    .where(olderThan('bookings', input.cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('bookings.id', 'desc')
    .limit(input.limit + 1)
    .execute();
  const { page, nextCursor } = pageOf(rows, input.limit);
  return { bookings: page.map((row) => bookingView(row, caller)), nextCursor };
}
