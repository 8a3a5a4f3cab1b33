import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { pursue, refund } from '.';
import { useServer } from '../../../test/harness';
import { bookingAt, kindsToldTo, outcomes } from '../../../test/story';

const vigie = useServer({ PLATFORM_SHARE_BP: '1500' });
afterEach(() => vi.restoreAllMocks());

const order = ({ one }, amountCents, id = randomUUID()) =>
  vigie.ctx.transaction((tx) =>
    refund(tx, { ...one, id, amountCents, reason: 'Geste commercial.' }),
  );

/** What the provider says has moved for a booking, by kind. */
async function moved({ rows }) {
  const paymentIds = (await rows('payments')).map(({ id }) => id);
  const of = (table, key) =>
    vigie.db
      .selectFrom(table)
      .select(`${key} as key`)
      .where('paymentId', 'in', paymentIds)
      .execute();
  const keys = [
    ...paymentIds,
    ...[...(await of('refunds', 'id')), ...(await of('transfers', 'key'))].map(({ key }) => key),
  ];
  const sums = { charge: 0, refund: 0, transfer: 0, reversal: 0 };
  for (const { key, kind, amountCents } of await vigie.ctx.paymentProvider.listMovements(
    new Date(0),
  )) {
    if (keys.includes(key)) sums[kind] += amountCents;
  }
  return sums;
}

describe('a charge', () => {
  it.each([
    'test_timeout_before',
    'test_timeout_after',
    'test_callback_late',
    'test_callback_doubled',
    'test_callback_lost',
  ])(
    'on %s ends in one charge and one invoice, whatever news comes before or after',
    async (card) => {
      const story = await bookingAt(vigie, 'priced', { card });
      await story.confirm();
      const [{ id: key }] = await story.rows('payments');
      await vigie.wait(0.1);
      await vigie.wait(0.1);
      expect((await story.read()).status).toBe('closed');

      await Promise.all([pursue(vigie.ctx, key), pursue(vigie.ctx, key)]);
      expect([(await moved(story)).charge, (await story.rows('invoices')).length]).toEqual([
        80_00, 1,
      ]);
    },
  );

  it.each([
    ['approved', { status: 'closed' }],
    ['refused', { status: 'price_confirmed', payment: { declineReason: 'authentication_failed' } }],
  ])('whose challenge is %s waits for that, then follows it', async (response, after) => {
    const story = await bookingAt(vigie, 'priced', { card: 'test_3d_secure' });
    expect((await story.confirm()).payment).toMatchObject({ status: 'pending', needsAction: true });
    await vigie.wait(0.1);
    expect(
      (await kindsToldTo(story.buyer)).filter((kind) => kind === 'payment.action'),
    ).toHaveLength(1);
    expect(await story.buyer.completePaymentAction({ ...story.one, response })).toMatchObject(
      after,
    );
  });

  it('whose challenge is ignored fails, and gets a ticket after 7 days unpaid', async () => {
    const story = await bookingAt(vigie, 'priced', { card: 'test_3d_secure' });
    await story.confirm();
    await vigie.wait(1);
    expect((await story.read()).payment.status).toBe('failed');
    await vigie.wait(7 * 24);
    expect(await story.rows('tickets')).toMatchObject([{ kind: 'payment_overdue' }]);
  });

  it('that stays unknown for 24 hours gets a ticket, and no second attempt', async () => {
    const story = await bookingAt(vigie, 'priced');
    vi.spyOn(vigie.ctx.paymentProvider, 'lookup').mockResolvedValue({ status: 'unknown' });
    await story.confirm();
    await vigie.wait(24.1);
    expect(await story.rows('tickets')).toMatchObject([{ kind: 'payment_unknown' }]);
    await expect(story.buyer.payFee(story.one)).rejects.toThrow('payment_pending');
  });
});

describe('charged less refunded equals transferred, platform and owed', () => {
  async function expectBalanced(story, expected) {
    const { charge, refund: refunded, transfer, reversal } = await moved(story);
    const { owedCents, receivedCents } = await story.specialist.getEarnings({});
    const platform = Math.round((charge - refunded) * 0.15);
    expect(charge - refunded).toBe(transfer - reversal + platform + owedCents);
    expect({ refunded, owedCents, receivedCents }).toEqual(expected);
  }

  it('while a failed transfer waits, through a refund, and once both have gone through', async () => {
    const story = await bookingAt(vigie, 'priced', { card: 'test_transfer_fails' });
    expect((await story.confirm()).status).toBe('closed');
    await expectBalanced(story, { refunded: 0, owedCents: 68_00, receivedCents: 0 });
    await order(story, 33_33);
    await vigie.server.finishJobs();
    await expectBalanced(story, { refunded: 33_33, owedCents: 39_67, receivedCents: 0 });
    await vigie.wait(0.1);
    await vigie.wait(0.1);
    await expectBalanced(story, { refunded: 33_33, owedCents: 0, receivedCents: 39_67 });
  });

  it('when a refund is ordered twice, and others race for what is left', async () => {
    const story = await bookingAt(vigie, 'priced');
    await story.confirm();
    const id = randomUUID();
    expect(await outcomes([order(story, 30_01, id), order(story, 30_01, id)])).toEqual([
      'done',
      'done',
    ]);
    expect((await outcomes([order(story, 49_99), order(story, 49_99)])).sort()).toEqual([
      'done',
      'refund_too_large',
    ]);
    await vigie.server.finishJobs();
    await expectBalanced(story, { refunded: 80_00, owedCents: 0, receivedCents: 0 });

    const { payment, invoice, creditNotes } = await story.read();
    expect([payment.status, creditNotes[0].vatCents + creditNotes[1].vatCents]).toEqual([
      'refunded',
      invoice.vatCents,
    ]);
  });
});

describe('the daily reconciliation', () => {
  const found = async () => {
    await vigie.wait(0.1);
    const tickets = await vigie.db
      .selectFrom('tickets')
      .select('message')
      .where('kind', '=', 'discrepancy')
      .execute();
    return tickets.map(({ message }) => message).sort();
  };

  it('finds nothing after all of the above, then each kind of difference, once', async () => {
    const stories = [await bookingAt(vigie, 'priced'), await bookingAt(vigie, 'priced')];
    for (const story of stories) await story.confirm();
    expect(await found()).toEqual([]);

    const [[lost], [altered]] = await Promise.all(stories.map(({ rows }) => rows('payments')));
    const stray = randomUUID();
    await vigie.db.deleteFrom('localProviderLedger').where('key', '=', lost.id).execute();
    await vigie.db
      .updateTable('localProviderLedger')
      .set({ amountCents: 81_00 })
      .where('key', '=', altered.id)
      .execute();
    await vigie.ctx.paymentProvider.chargeFee({
      key: stray,
      amountCents: 5_00,
      cardReference: 'test_success',
    });
    const series = (await stories[0].read()).invoice.number.slice(0, -5);
    await sql`update invoice_counters set last_number = 2 where series = ${series}`.execute(
      vigie.db,
    );

    await found();
    expect(await found()).toEqual([
      `The charge ${altered.id} is 8100 cents there and 8000 here.`,
      `The invoice series ${series} has a gap.`,
      `The provider has a charge ${stray} of 500 cents that we do not.`,
      `The provider has no charge ${lost.id}.`,
    ]);
  });
});
