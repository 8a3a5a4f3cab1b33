import { DAY_MS } from '@vigie/domain';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { bookingAt, kindsToldTo } from '../../../test/story';

const vigie = useServer();
const reminders = async (person) =>
  (await kindsToldTo(person)).filter((kind) => kind.startsWith('reminder'));

describe('when nobody acts', () => {
  it('a request is declined after 24 hours, and the buyer is told', async () => {
    const { buyer, read } = await bookingAt(vigie, 'requested');
    await vigie.wait(23.9);
    expect((await read()).status).toBe('requested');
    await vigie.wait(0.1);
    expect((await read()).status).toBe('declined');
    expect(await kindsToldTo(buyer)).toEqual(['booking.expired']);
  });

  it('a request for this morning is declined when its slot starts', async () => {
    const { read } = await bookingAt(vigie, 'requested', { request: { nthSlot: 0 } });
    await vigie.wait(3);
    expect((await read()).status).toBe('declined');
  });

  it('both are reminded the day before a visit, which is cancelled a week after its slot', async () => {
    const { buyer, specialist, read } = await bookingAt(vigie, 'accepted');
    await vigie.wait(52);
    await vigie.wait(1);
    expect([await reminders(buyer), await reminders(specialist)]).toEqual([
      ['reminder.visit'],
      ['reminder.visit'],
    ]);
    await vigie.wait(8 * 24);
    expect((await read()).timeline.at(-1)).toMatchObject({
      move: 'lapseVisit',
      status: 'cancelled',
    });
  });

  it('an inspection gets a ticket at 72 hours, and is cancelled at 30 days', async () => {
    const { read, rows } = await bookingAt(vigie, 'started');
    await vigie.wait(72);
    expect(await rows('tickets')).toMatchObject([{ kind: 'inspection_overdue' }]);
    await vigie.wait(27 * 24);
    expect((await read()).status).toBe('cancelled');
  });

  it('a price is never confirmed: the buyer is reminded twice, then owes nothing', async () => {
    const { buyer, read } = await bookingAt(vigie, 'priced');
    for (const days of [3, 1, 3, 23]) await vigie.wait(days * 24);
    expect(await reminders(buyer)).toHaveLength(2);
    expect(await read()).toMatchObject({ status: 'no_purchase', feeCents: 0, payment: null });
  });

  it('a disputed price waits for support', async () => {
    const { buyer, one, read, rows } = await bookingAt(vigie, 'priced');
    await buyer.disputePrice({ ...one, message: 'Le vendeur parle de 9 500 €.' });
    await vigie.wait(90 * 24);
    expect(await read()).toMatchObject({ status: 'negotiating', disputed: true });
    expect(await rows('tickets')).toMatchObject([{ message: 'Le vendeur parle de 9 500 €.' }]);
  });

  it('two sweeps at once, after two days without any, act once', async () => {
    const { buyer, read } = await bookingAt(vigie, 'requested');
    vigie.clock.offsetMs += 2 * DAY_MS;
    await Promise.all([vigie.server.runSweeps(), vigie.server.runSweeps()]);
    expect((await read()).timeline.map(({ move }) => move)).toEqual(['request', 'expire']);
    expect(await kindsToldTo(buyer)).toEqual(['booking.expired']);
    expect(vigie.logs.filter((line) => line.includes('failed'))).toEqual([]);
  });
});

describe('a visit that does not happen', () => {
  it('can be reported by the buyer, once its time has come', async () => {
    const { buyer, one } = await bookingAt(vigie, 'accepted');
    await expect(buyer.reportNoShow(one)).rejects.toThrow('too_early');
    await vigie.wait(76);
    expect((await buyer.reportNoShow(one)).status).toBe('cancelled');
  });

  it('can be given up by the specialist after the start, when the buyer can no longer cancel', async () => {
    const { buyer, specialist, one, read } = await bookingAt(vigie, 'started');
    await expect(buyer.cancelBooking(one)).rejects.toThrow('move_not_allowed');
    await specialist.withdrawFromJob({ ...one, reason: 'car_sold', note: 'Vendue hier.' });
    expect(await read()).toMatchObject({
      status: 'cancelled',
      endReason: 'car_sold',
      endNote: 'Vendue hier.',
    });
  });
});

describe('the inbox', () => {
  it('counts what is unread, up to the notification that was seen', async () => {
    const { buyer } = await bookingAt(vigie, 'reported');
    const { notifications, nextCursor } = await buyer.listNotifications({ limit: 2 });
    expect(notifications[0]).toMatchObject({
      kind: 'report.delivered',
      car: 'Peugeot 308',
      otherParty: 'Karim',
    });
    await buyer.markNotificationsRead({ upToId: notifications[1].id });
    expect(await buyer.listNotifications({ cursor: nextCursor })).toMatchObject({
      notifications: [{ kind: 'booking.accepted', read: true }],
      unread: 1,
    });
  });
});
