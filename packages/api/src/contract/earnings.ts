import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { Id, Instant, Integer, nextCursor, Nothing, paging } from './primitives';

/** All of the specialist's own share, after the platform's. */
export const Earnings = v.object({
  /** Paid by buyers, and not yet transferred. */
  owedCents: Integer,
  /** Transferred, less what has been taken back for refunds. */
  receivedCents: Integer,
  refundedCents: Integer,
  /** The last twelve, oldest first, as "2027-01". */
  months: v.array(v.object({ month: v.string(), cents: Integer })),
});
export type Earnings = v.InferOutput<typeof Earnings>;

export const PaidJob = v.object({
  /** The payment's. */
  id: Id,
  bookingId: Id,
  car: v.string(),
  paidAt: Instant,
  invoiceNumber: v.string(),
  shareCents: Integer,
  refundedCents: Integer,
  received: v.boolean(),
});
export type PaidJob = v.InferOutput<typeof PaidJob>;

const own = { method: 'GET', access: 'specialist' } as const;

export const earnings = {
  getEarnings: endpoint({
    ...own,
    path: '/me/earnings',
    summary: 'Read what one is owed, has received and has refunded',
    input: Nothing,
    output: Earnings,
  }),
  listPaidJobs: endpoint({
    ...own,
    path: '/me/earnings/jobs',
    summary: 'List one’s paid jobs, newest first',
    input: v.object(paging),
    output: v.object({ jobs: v.array(PaidJob), nextCursor }),
  }),
  exportAccounts: endpoint({
    ...own,
    path: '/me/earnings/export',
    summary: 'Get one’s invoices and credit notes as CSV text, written for a French spreadsheet',
    input: Nothing,
    output: v.object({ csv: v.string() }),
  }),
};
