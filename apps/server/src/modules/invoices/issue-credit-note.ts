import { vatIncluded } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import type { LockedBooking } from '../bookings';
import { nextNumber } from './next-number';

/** Corrects the booking's invoice, in the same series. Answers with all that has been credited so far. */
export async function issueCreditNote(
  tx: Transaction,
  booking: LockedBooking,
  amountCents: number,
): Promise<{ creditedCents: number }> {
  const documents = await tx.db
    .selectFrom('invoices')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .execute();
  const invoice = documents.find(({ corrects }) => corrects === null);
  if (!invoice) throw new Error(`Booking ${booking.id} has no invoice to correct`);
  const before = documents.reduce(
    (sum, document) => sum + (document.corrects ? document.amountCents : 0),
    0,
  );

  const issuer = await tx.db
    .selectFrom('specialistProfiles')
    .select(['invoiceSeries', 'timeZone'])
    .where('userId', '=', booking.specialistId)
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('invoices')
    .values({
      ...invoice,
      ...(await nextNumber(tx, issuer, invoice.test)),
      corrects: invoice.number,
      amountCents,
      // By difference, so that partial credits add up to exactly the invoice's VAT.
      vatCents:
        vatIncluded(before + amountCents, invoice.vatRateBp) -
        vatIncluded(before, invoice.vatRateBp),
      paidAt: tx.clock.now(),
    })
    .execute();
  return { creditedCents: before + amountCents };
}
