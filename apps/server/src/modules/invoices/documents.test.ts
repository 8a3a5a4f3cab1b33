import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { readPdf } from '../../../test/pdfs';
import { addBuyer } from '../../../test/people';
import { bookingAt } from '../../../test/story';
import { refund } from '../payments';
import { communeByCode } from '../places';
import { nextNumber } from './next-number';

const vigie = useServer();
const textOf = async (person, one, number) =>
  (await readPdf(vigie, () => person.getInvoicePdf({ ...one, number }))).text;

async function refunded(options) {
  const story = await bookingAt(vigie, 'priced', options);
  await story.confirm();
  await vigie.ctx.transaction((tx) =>
    refund(tx, { ...story.one, id: randomUUID(), amountCents: 30_00, reason: 'Garantie.' }),
  );
  await vigie.server.finishJobs();
  return story;
}

describe('an invoice’s PDF', () => {
  it.each([
    ['on the mainland', {}, ['Total HT 66,67 €', 'TVA à 20 % 13,33 €', 'N° de TVA FR00000000000']],
    ['in Réunion', { commune: communeByCode('97411') }, ['Total HT 73,73 €', 'TVA à 8,5 % 6,27 €']],
    [
      'under the exemption',
      { vatNumber: null },
      ['Total HT 80,00 € Total TTC', 'TVA non applicable, art. 293 B du CGI'],
    ],
  ])('has the required mentions, and the right VAT %s', async (_, profile, vat) => {
    const story = await bookingAt(vigie, 'priced', { profile });
    const { number } = (await story.confirm()).invoice;
    const text = await textOf(story.specialist, story.one, number);
    const always = [
      number,
      'Karim Benali EI',
      'SIRET 000 000 000 00000',
      'Élise Martin',
      '59000 Lille',
      '6 janvier 2027',
      'Total TTC 80,00 €',
      'mandat',
      'aucun argent',
    ];
    for (const mention of [...always, ...vat]) expect(text).toContain(mention);
  });

  it('is corrected by a credit note in the same series, and is nobody else’s to read', async () => {
    const story = await refunded();
    const { invoice, creditNotes } = await story.read();
    expect(creditNotes[0].number).toBe(invoice.number.replace(/1$/, '2'));
    const text = await textOf(story.buyer, story.one, creditNotes[0].number);
    expect(text).toMatch(
      new RegExp(`Avoir.*Rectifie la facture n° ${invoice.number}.*Total TTC -30,00 €`),
    );

    const other = await bookingAt(vigie, 'priced');
    await other.confirm();
    await expect(
      other.buyer.getInvoicePdf({ ...other.one, number: invoice.number }),
    ).rejects.toThrow('too_early');
  });
});

it('a rollback uses up no invoice number', async () => {
  const draw = (tx) => nextNumber(tx, { invoiceSeries: 9999, timeZone: 'Europe/Paris' }, true);
  await expect(
    vigie.ctx.transaction((tx) => draw(tx).then(() => Promise.reject(new Error('undone')))),
  ).rejects.toThrow('undone');
  expect((await vigie.ctx.transaction(draw)).number).toBe('TEST-9999-2027-0001');
});

it('a specialist’s earnings add up, and export for a French spreadsheet with names as text', async () => {
  const buyer = await addBuyer(vigie);
  await buyer.updateMe({ firstName: '=SOMME(A1)', lastName: 'Dû; "x"' });
  const { specialist, read } = await refunded({ buyer });
  const [first, second] = [(await read()).invoice.number, (await read()).creditNotes[0].number];

  const { months, ...totals } = await specialist.getEarnings({});
  expect(totals).toEqual({ owedCents: 0, receivedCents: 50_00, refundedCents: 30_00 });
  expect([months[0], months[11]]).toEqual([
    { month: '2026-02', cents: 0 },
    { month: '2027-01', cents: 50_00 },
  ]);
  expect((await specialist.listPaidJobs({})).jobs).toMatchObject([
    { car: 'Peugeot 308', shareCents: 80_00, refundedCents: 30_00, received: true },
  ]);

  expect((await specialist.exportAccounts({})).csv.split('\r\n')).toEqual([
    '\ufeffDate;Pièce;Numéro;Facture rectifiée;Client;Véhicule;Montant HT;Taux de TVA;TVA;Montant TTC',
    `06/01/2027;Facture;${first};;"'=SOMME(A1) Dû; ""x""";Peugeot 308;66,67;20,00;13,33;80,00`,
    `06/01/2027;Avoir;${second};${first};"'=SOMME(A1) Dû; ""x""";Peugeot 308;-25,00;20,00;-5,00;-30,00`,
    '',
  ]);
});
