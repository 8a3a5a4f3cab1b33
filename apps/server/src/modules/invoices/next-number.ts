import { TZDate } from '@date-fns/tz';
import { sql } from 'kysely';
import type { Scope, Transaction } from '../../infra/context';

const padded = (number: number): string => String(number).padStart(4, '0');

/**
 * "0042-2027-0007": the specialist, their local year, and a count without gaps. The counter's row
 * stays locked until the commit, so numbers and dates rise together and a rollback skips none.
 */
export async function nextNumber(
  { db, clock }: Transaction,
  issuer: { invoiceSeries: number; timeZone: string },
  test: boolean,
): Promise<{ number: string; issuedAt: Date }> {
  const now = clock.now();
  const year = new TZDate(now, issuer.timeZone).getFullYear();
  const series = `${test ? 'TEST-' : ''}${padded(issuer.invoiceSeries)}-${year}`;

  const counter = await db
    .insertInto('invoiceCounters')
    .values({ series, lastNumber: 1, lastIssuedAt: now })
    .onConflict((conflict) =>
      conflict.column('series').doUpdateSet({
        lastNumber: sql`invoice_counters.last_number + 1`,
        lastIssuedAt: sql`greatest(invoice_counters.last_issued_at, excluded.last_issued_at)`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { number: `${series}-${padded(counter.lastNumber)}`, issuedAt: counter.lastIssuedAt };
}

/** The series in which the numbers that exist are not exactly 1 to the counter's last. */
export async function seriesWithGaps({ db }: Scope): Promise<string[]> {
  const { rows } = await sql<{ series: string }>`
    select series from invoice_counters full join (
      select substring(number from '^(.*)-\\d+$') as series, count(*) as issued,
        max(substring(number from '\\d+$')::int) as highest
      from invoices group by 1
    ) as found using (series)
    where last_number is distinct from issued or last_number is distinct from highest
  `.execute(db);
  return rows.map(({ series }) => series);
}
