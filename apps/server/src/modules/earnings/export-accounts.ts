import { formatterFor } from '@vigie/i18n';
import { stringify } from 'csv-stringify/sync';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';

const COLUMNS = [
  'Date',
  'Pièce',
  'Numéro',
  'Facture rectifiée',
  'Client',
  'Véhicule',
  'Montant HT',
  'Taux de TVA',
  'TVA',
  'Montant TTC',
];

/** What a French Excel opens with a double click: a byte-order mark, semicolons and decimal commas. */
export async function exportAccounts({ db }: Scope, specialist: Caller): Promise<{ csv: string }> {
  const documents = await db
    .selectFrom('invoices')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .selectAll('invoices')
    .where('specialistId', '=', specialist.id)
    .orderBy('issuedAt')
    .orderBy('number')
    .execute();

  const rows = documents.map(
    ({
      number,
      corrects,
      issuer,
      customer,
      service,
      issuedAt,
      amountCents,
      vatCents,
      vatRateBp,
    }) => {
      const day = formatterFor('fr')
        .localDay(issuedAt, issuer.timeZone)
        .split('-')
        .reverse()
        .join('/');
      const sign = corrects ? -1 : 1;
      const amounts = [
        sign * (amountCents - vatCents),
        vatRateBp,
        sign * vatCents,
        sign * amountCents,
      ];
      return [
        day,
        corrects ? 'Avoir' : 'Facture',
        number,
        corrects,
        customer.name,
        service.car,
        ...amounts,
      ];
    },
  );
  const csv = stringify([COLUMNS, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    // A name that starts like a formula stays text. A negative amount is no such thing.
    escape_formulas: true,
    cast: {
      number: (hundredths) => ({
        value: (hundredths / 100).toFixed(2).replace('.', ','),
        escape_formulas: false,
      }),
    },
  });
  return { csv };
}
