import type { contract, InputOf } from '@vigie/api';
import { formatterFor } from '@vigie/i18n';
import { palettes } from '@vigie/tokens';
import type { Selectable } from 'kysely';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Job } from '../../infra/context';
import type { Tables } from '../../infra/database/engine';
import { refusal } from '../../infra/refusal';
import { getBooking } from '../bookings';
import { makePdf, requestPdf } from '../files';

type Invoice = Selectable<Tables['invoices']>;

const TEMPLATE = new URL('invoice.typ', import.meta.url);

export async function getInvoicePdf(
  ctx: Context,
  caller: Caller,
  input: InputOf<typeof contract.getInvoicePdf>,
): Promise<{ url: string | null }> {
  const { id: bookingId, invoice, creditNotes } = await getBooking(ctx, caller, input);
  const found = [invoice, ...creditNotes].find((document) => document?.number === input.number);
  if (!found) throw refusal('too_early');
  const { number } = found;
  return requestPdf(ctx, { bookingId, edition: number }, `${number}.pdf`, (tx) =>
    tx.enqueue(makeInvoicePdf, { number }),
  );
}

export const makeInvoicePdf: Job<{ number: string }> = {
  name: 'make-invoice-pdf',
  run: async (ctx, { number }) => {
    const invoice = await ctx.db
      .selectFrom('invoices')
      .selectAll()
      .where('number', '=', number)
      .executeTakeFirstOrThrow();
    await makePdf(
      ctx,
      { bookingId: invoice.bookingId, edition: number },
      TEMPLATE,
      invoicePage(invoice),
    );
  },
};

/** Always in French, as the law asks, and from the invoice's own frozen copy alone. */
function invoicePage(invoice: Invoice): object {
  const format = formatterFor('fr');
  const { issuer, customer, service, amountCents, vatCents } = invoice;
  const date = (instant: Date): string => format.date(instant, issuer.timeZone);
  const lines = ({ address }: Invoice['customer']): string[] =>
    address ? [address.street, `${address.postcode} ${address.city}`] : [];
  const amount = (cents: number): string => format.fee(invoice.corrects ? -cents || 0 : cents);

  return {
    colors: palettes.light,
    ...{ number: invoice.number, corrects: invoice.corrects, test: invoice.test },
    issuedOn: date(invoice.issuedAt),
    servedOn: date(invoice.servedAt),
    paidOn: date(invoice.paidAt),
    issuer: {
      ...issuer,
      lines: lines(issuer),
      siret: issuer.siret.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 '),
    },
    customer: { name: customer.name, lines: lines(customer) },
    service: {
      ...service,
      saving: format.money(service.savingCents),
      rate: format.rate(service.rateBp),
    },
    vatRate: format.rate(invoice.vatRateBp),
    vatExemption: invoice.vatExemption,
    isOutsideVat: invoice.vatRateBp === 0 && invoice.vatExemption === null,
    beforeVat: amount(amountCents - vatCents),
    vat: amount(vatCents),
    total: amount(amountCents),
  };
}
