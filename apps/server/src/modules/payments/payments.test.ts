import { afterEach, describe, expect, it, vi } from 'vitest';
import { useServer } from '../../../test/harness';
import { addSpecialist } from '../../../test/people';
import { bookingAt, kindsToldTo, outcomes } from '../../../test/story';
import { chargeFee } from './charge-fee';

const vigie = useServer({ PLATFORM_SHARE_BP: '1000' });
afterEach(() => vi.restoreAllMocks());

/** The provider's own record of the charges for a booking. */
async function ledger({ rows }) {
  const keys = (await rows('payments')).map(({ id }) => id);
  const entries = await vigie.db.selectFrom('localProviderLedger').selectAll().execute();
  return entries.filter(({ key }) => keys.includes(key));
}

describe('confirming a price', () => {
  it('charges the fee, issues the invoice, pays the specialist and closes the booking', async () => {
    const story = await bookingAt(vigie, 'priced');
    const booking = await story.confirm();
    expect(booking).toMatchObject({
      feeCents: 80_00,
      payment: { status: 'succeeded' },
      invoice: { amountCents: 80_00, vatCents: 13_33, test: true },
    });
    expect(booking.timeline.slice(-3).map(({ status }) => status)).toEqual([
      'price_confirmed',
      'paid',
      'closed',
    ]);
    expect(await ledger(story)).toMatchObject([{ amountCents: 80_00 }]);

    const entries = vigie.db.selectFrom('localProviderLedger').selectAll();
    const sent = await entries
      .where('counterpart', '=', `account-${story.specialist.id}`)
      .execute();
    expect(sent).toMatchObject([{ kind: 'transfer', amountCents: 72_00 }]);
  });

  it('closes at once when nothing was saved, with no payment or invoice', async () => {
    const story = await bookingAt(vigie, 'priced', { negotiatedCents: 10_000_00 });
    expect(await story.confirm()).toMatchObject({
      status: 'closed',
      feeCents: 0,
      payment: null,
      invoice: null,
    });
  });

  it('uses the rate at booking, not the specialist’s new one', async () => {
    const { specialist, one } = await bookingAt(vigie, 'reported');
    await vigie.db
      .updateTable('specialistProfiles')
      .set({ rateBp: 1500 })
      .where('userId', '=', specialist.id)
      .execute();
    const priced = await specialist.enterPrice({
      ...one,
      negotiatedCents: 9200_00,
      outcomeNote: '',
    });
    expect(priced).toMatchObject({ rateBp: 1000, feeCents: 80_00 });
  });

  it('is refused with the new figures when the price has changed', async () => {
    const { buyer, specialist, one } = await bookingAt(vigie, 'priced');
    await specialist.enterPrice({ ...one, negotiatedCents: 9000_00, outcomeNote: '' });
    await expect(
      buyer.confirmPrice({ ...one, negotiatedCents: 9200_00, feeCents: 80_00 }),
    ).rejects.toMatchObject({
      code: 'price_changed',
      details: { negotiatedCents: 9000_00, feeCents: 100_00 },
    });
  });

  it('charges only what the buyer saw when it races a price change and a second tap', async () => {
    const story = await bookingAt(vigie, 'priced');
    const seen = { ...story.one, negotiatedCents: 9200_00, feeCents: 80_00 };
    const [, , changed] = await outcomes([
      story.buyer.confirmPrice(seen),
      story.buyer.confirmPrice(seen),
      story.specialist.enterPrice({ ...story.one, negotiatedCents: 8000_00, outcomeNote: '' }),
    ]);
    await vigie.server.finishJobs();
    expect(await ledger(story)).toMatchObject(changed === 'done' ? [] : [{ amountCents: 80_00 }]);
  });

  it('asks both sides about a saving above 30 %, and refuses a price above the asking one', async () => {
    const { buyer, specialist, one } = await bookingAt(vigie, 'reported');
    const price = { ...one, negotiatedCents: 800_00, outcomeNote: '' };
    await expect(
      specialist.enterPrice({ ...price, negotiatedCents: 10_000_01 }),
    ).rejects.toMatchObject({
      details: { fields: { negotiatedCents: 'above_asking' } },
    });
    await expect(specialist.enterPrice(price)).rejects.toThrow('large_saving_unconfirmed');
    await specialist.enterPrice({ ...price, largeSavingConfirmed: true });
    await expect(buyer.confirmPrice({ ...price, feeCents: 920_00 })).rejects.toThrow(
      'large_saving_unconfirmed',
    );
  });

  it('is no longer possible once the buyer has said that they are not buying', async () => {
    const story = await bookingAt(vigie, 'priced');
    const ended = await story.buyer.walkAway({ ...story.one, reason: 'findings', note: '' });
    expect(ended).toMatchObject({ status: 'no_purchase', feeCents: 0, endReason: 'findings' });
    await expect(story.confirm()).rejects.toThrow('move_not_allowed');
  });
});

describe('a charge', () => {
  it('that is declined keeps the price confirmed, alerts support at the third, and yields to another card', async () => {
    const story = await bookingAt(vigie, 'priced', { card: 'test_insufficient_funds' });
    const pay = () => story.buyer.payFee(story.one).then(() => vigie.server.finishJobs());
    expect(await story.confirm()).toMatchObject({
      status: 'price_confirmed',
      payment: { status: 'failed', declineReason: 'insufficient_funds' },
    });
    expect(await kindsToldTo(story.buyer)).toContain('payment.failed');

    for (const tickets of [0, 1, 1]) {
      await pay();
      expect(await story.rows('tickets')).toHaveLength(tickets);
    }
    await story.buyer.saveCard({ token: 'test_success' });
    await pay();
    expect((await story.read()).status).toBe('closed');
  });

  it('whose answer was lost blocks another attempt, and is found by asking', async () => {
    const story = await bookingAt(vigie, 'priced');
    const provider = vigie.ctx.paymentProvider;
    const charge = provider.chargeFee;
    vi.spyOn(provider, 'lookup')
      .mockResolvedValueOnce(null)
      .mockResolvedValue({ status: 'unknown' });
    vi.spyOn(provider, 'chargeFee').mockImplementation((call) =>
      charge(call).then(() => ({ status: 'unknown' })),
    );
    expect((await story.confirm()).payment.status).toBe('pending');
    await expect(story.buyer.payFee(story.one)).rejects.toThrow('payment_pending');

    vi.restoreAllMocks();
    const [{ id: paymentId }] = await story.rows('payments');
    await Promise.all([1, 2].map(() => chargeFee.run(vigie.ctx, { key: paymentId })));
    expect((await story.read()).status).toBe('closed');
    expect([(await ledger(story)).length, (await story.rows('invoices')).length]).toEqual([1, 1]);
  });

  it('cannot be live twice for a booking, whatever the code does', async () => {
    const story = await bookingAt(vigie, 'priced');
    await story.confirm();
    const [{ id, ...payment }] = await story.rows('payments');
    const second = vigie.db
      .insertInto('payments')
      .values({ ...payment, attempt: 2, status: 'pending' });
    await expect(second.execute()).rejects.toThrow('one_live_payment');
  });

  it('takes test cards only', async () => {
    const { buyer } = await bookingAt(vigie, 'requested');
    const tokens = ['4242424242424242', 'constructor'];
    expect(await outcomes(tokens.map((token) => buyer.saveCard({ token })))).toEqual([
      'invalid_input',
      'card_refused',
    ]);
  });
});

describe('invoices', () => {
  it('run 1 to N for a specialist, and from 1 again in their new year', async () => {
    const specialist = await addSpecialist(vigie);
    const stories = [];
    for (let count = 0; count < 4; count++)
      stories.push(await bookingAt(vigie, 'priced', { specialist }));
    const numbers = (await Promise.all(stories.map((story) => story.confirm()))).map(
      (b) => b.invoice.number,
    );
    expect(numbers.map((number) => number.slice(10)).sort()).toEqual(
      [1, 2, 3, 4].map((n) => `2027-000${n}`),
    );

    vigie.clock.set(new Date('2027-12-31T23:30:00Z'));
    const next = await (await bookingAt(vigie, 'priced', { specialist })).confirm();
    expect(next.invoice.number).toMatch(/^TEST-\d{4}-2028-0001$/);
  });

  it('freeze both parties and the exemption’s wording, and never change', async () => {
    const story = await bookingAt(vigie, 'priced', { profile: { vatNumber: null } });
    await story.confirm();
    await story.buyer.updateMe({ lastName: 'Autre' });
    expect(await story.rows('invoices')).toMatchObject([
      {
        vatCents: 0,
        vatExemption: 'TVA non applicable, art. 293 B du CGI',
        issuer: { name: 'Karim Benali', soleTrader: true },
        customer: { name: 'Élise Martin', address: { city: 'Lille' } },
      },
    ]);
    await expect(vigie.db.updateTable('invoices').set({ vatCents: 1 }).execute()).rejects.toThrow(
      'never changes',
    );
  });
});
