import { vatIncluded, vatRateBp } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import { readUser } from '../accounts';
import type { LockedBooking } from '../bookings';
import { nextNumber } from './next-number';

/** In the specialist's name. It copies all that it shows, since an invoice never changes. */
export async function issueInvoice(
  tx: Transaction,
  booking: LockedBooking,
  { amountCents, test }: { amountCents: number; test: boolean },
): Promise<void> {
  const buyer = await readUser(tx, booking.buyerId);
  const specialist = await tx.db
    .selectFrom('specialistProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['legalName as name', 'billingAddress as address', 'siret', 'soleTrader', 'vatNumber'])
    .select(['commune', 'invoiceSeries', 'timeZone'])
    .where('userId', '=', booking.specialistId)
    .executeTakeFirstOrThrow();

  const { commune, invoiceSeries, ...issuer } = specialist;
  const liable = issuer.vatNumber !== null;
  const rateBp = vatRateBp({ inseeCode: commune.inseeCode, liable });
  await tx.db
    .insertInto('invoices')
    .values({
      ...(await nextNumber(tx, { invoiceSeries, timeZone: issuer.timeZone }, test)),
      bookingId: booking.id,
      test,
      service: {
        car: `${booking.make} ${booking.model}`,
        reference: booking.reference,
        savingCents: booking.askingCents - (booking.negotiatedCents ?? booking.askingCents),
        rateBp: booking.rateBp,
      },
      issuer,
      customer: { name: `${buyer.firstName} ${buyer.lastName}`, address: buyer.billingAddress },
      amountCents,
      vatCents: vatIncluded(amountCents, rateBp),
      vatRateBp: rateBp,
      vatExemption: liable ? null : tx.settings.vatExemptionWording,
      servedAt: booking.reportDeliveredAt ?? booking.slotStart,
      paidAt: booking.movedAt,
    })
    .execute();
}
