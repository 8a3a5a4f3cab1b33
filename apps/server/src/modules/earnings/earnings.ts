import { TZDate } from '@date-fns/tz';
import type { contract, Earnings, InputOf, OutputOf } from '@vigie/api';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { olderThan, pageOf } from '../../infra/database/paging';

function total(where: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(transfers.amount_cents) filter (where ${where}), 0)`;
}

/** Every figure is a sum of transfers, in which a refund is a negative one. */
export async function getEarnings({ db, clock }: Scope, specialist: Caller): Promise<Earnings> {
  const profile = await db
    .selectFrom('specialistProfiles')
    .select('timeZone')
    .where('userId', '=', specialist.id)
    .executeTakeFirst();
  const timeZone = profile?.timeZone ?? 'Europe/Paris';
  const byMonth = await db
    .selectFrom('transfers')
    .select([
      sql<string>`to_char(created_at at time zone ${timeZone}, 'YYYY-MM')`.as('month'),
      total(sql`sent_at is null`).as('owed'),
      total(sql`sent_at is not null`).as('received'),
      total(sql`amount_cents < 0`).as('takenBack'),
    ])
    .where('specialistId', '=', specialist.id)
    .groupBy('month')
    .execute();

  const today = new TZDate(clock.now(), timeZone);
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = new Date(Date.UTC(today.getFullYear(), today.getMonth() - 11 + index))
      .toISOString()
      .slice(0, 7);
    const row = byMonth.find((other) => other.month === month);
    return { month, cents: row ? row.owed + row.received : 0 };
  });
  const sum = (column: 'owed' | 'received' | 'takenBack'): number =>
    byMonth.reduce((cents, row) => cents + row[column], 0);
  return {
    owedCents: sum('owed'),
    receivedCents: sum('received'),
    refundedCents: -sum('takenBack'),
    months,
  };
}

export async function listPaidJobs(
  { db }: Scope,
  specialist: Caller,
  { cursor, limit }: InputOf<typeof contract.listPaidJobs>,
): Promise<OutputOf<typeof contract.listPaidJobs>> {
  const rows = await db
    .selectFrom('payments')
    .innerJoin('transfers', 'paymentId', 'payments.id')
    .innerJoin('invoices', (join) =>
      join.onRef('invoices.bookingId', '=', 'payments.bookingId').on('corrects', 'is', null),
    )
    .select(['payments.id', 'payments.bookingId', 'paidAt', 'number as invoiceNumber', 'service'])
    .select([
      total(sql`transfers.amount_cents > 0`).as('shareCents'),
      sql<number>`-${total(sql`transfers.amount_cents < 0`)}`.as('refundedCents'),
      sql<boolean>`bool_or(sent_at is not null)`.as('received'),
    ])
    .where('transfers.specialistId', '=', specialist.id)
    .where(olderThan('payments', cursor))
    .groupBy(['payments.id', 'number'])
    .orderBy('payments.createdAt', 'desc')
    .orderBy('payments.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { page, nextCursor } = pageOf(rows, limit);
  return {
    nextCursor,
    jobs: page.map(({ service, paidAt, ...job }) => ({
      ...job,
      car: service.car,
      paidAt: paidAt.toISOString(),
    })),
  };
}
