import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@vigie/domain';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { addBuyer, addPerson, addSpecialist, LE_HAVRE } from '../../../test/people';
import { bookingAt, kindsToldTo, outcomes, requestFor } from '../../../test/story';

const vigie = useServer();
const pair = async () => [await addBuyer(vigie), await addSpecialist(vigie)];

describe('a request', () => {
  it('reaches the specialist over the socket, and nobody else', async () => {
    const [buyer, specialist] = await pair();
    const theirs = await vigie.connect(await specialist.token());
    const another = await vigie.connect(await (await addSpecialist(vigie)).token());
    const { id } = await buyer.createBooking(await requestFor(buyer, specialist));
    await expect
      .poll(() => theirs.events)
      .toMatchObject([
        { type: 'ready' },
        { type: 'booking.changed', bookingId: id },
        { type: 'notification', kind: 'booking.requested', bookingId: id },
      ]);
    expect(another.events).toEqual([{ type: 'ready' }]);
  });

  it('has one effect and one answer however often it is sent', async () => {
    const [buyer, specialist] = await pair();
    const request = await requestFor(buyer, specialist);
    const options = { idempotencyKey: randomUUID() };
    const send = () => buyer.createBooking(request, options);
    const [first, ...others] = [...(await Promise.all([send(), send(), send()])), await send()];
    expect(others).toEqual([first, first, first]);
    expect((await buyer.listBookings({ scope: 'open' })).bookings).toHaveLength(1);
    await expect(buyer.createBooking({ ...request, askingCents: 900_00 }, options)).rejects.toThrow(
      'idempotency_key_reused',
    );
  });

  it('gives a slot to one of 20 buyers, and a decline frees it', async () => {
    const specialist = await addSpecialist(vigie);
    const buyers = await Promise.all(Array.from({ length: 20 }, () => addBuyer(vigie)));
    const request = await requestFor(buyers[0], specialist);
    const race = await outcomes(buyers.map((buyer) => buyer.createBooking(request)));
    expect([...race].sort()).toEqual(['done', ...Array(19).fill('slot_taken')]);

    const [won] = (await specialist.listBookings({ scope: 'open' })).bookings;
    await specialist.declineBooking({ bookingId: won.id });
    const next = await buyers[race.indexOf('slot_taken')].createBooking(request);
    expect(next.slot).toEqual(won.slot);
  });

  it.each([
    [
      'a rate that has changed',
      { rateBp: 900 },
      { code: 'rate_changed', details: { rateBp: 1000 } },
    ],
    [
      'a time that is not offered',
      { slotStart: '2027-01-09T03:00:00.000Z' },
      { code: 'slot_unavailable' },
    ],
    ['a slot in the past', { slotStart: '2027-01-05T09:00:00.000Z' }, { code: 'slot_unavailable' }],
    [
      'a car out of range',
      { location: { inseeCode: '76540', lat: 49.44, lng: 1.1, street: null } },
      { code: 'out_of_range' },
    ],
    [
      'a pin in Brussels',
      { location: { ...LE_HAVRE, lat: 50.85, lng: 4.35, street: null } },
      { code: 'france_only' },
    ],
    [
      'a price under 500 €',
      { askingCents: 499_99 },
      { details: { fields: { askingCents: 'asking_too_low' } } },
    ],
  ])('is refused for %s', async (_, changes, refusal) => {
    const [buyer, specialist] = await pair();
    const request = await requestFor(buyer, specialist, changes);
    await expect(buyer.createBooking(request)).rejects.toMatchObject(refusal);
  });

  it('needs a phone, a billing address and a card', async () => {
    const buyer = await addPerson(vigie, 'buyer', { phone: null });
    const request = await requestFor(buyer, await addSpecialist(vigie));
    await expect(buyer.createBooking(request)).rejects.toThrow('profile_incomplete');
    await buyer.updateMe({ phone: '0639980001' });
    await expect(buyer.createBooking(request)).rejects.toThrow('card_required');
  });

  it('is one of at most 3 unanswered and 10 open, listed in pages', async () => {
    const [buyer, specialist] = await pair();
    const requests = await Promise.all(
      [1, 2, 3, 4].map((nthSlot) => requestFor(buyer, specialist, { nthSlot })),
    );
    const atOnce = await outcomes(requests.map((request) => buyer.createBooking(request)));
    expect(atOnce.sort()).toEqual(['done', 'done', 'done', 'too_many_unanswered']);

    const { bookings } = await buyer.listBookings({ scope: 'open' });
    for (const { id } of bookings) await specialist.acceptBooking({ bookingId: id });
    for (let more = 0; more < 7; more++) await bookingAt(vigie, 'accepted', { buyer, specialist });
    await expect(bookingAt(vigie, 'requested', { buyer, specialist })).rejects.toThrow(
      'too_many_open',
    );

    const first = await buyer.listBookings({ scope: 'open', limit: 6 });
    const second = await buyer.listBookings({ scope: 'open', limit: 6, cursor: first.nextCursor });
    expect(new Set([...first.bookings, ...second.bookings].map(({ id }) => id)).size).toBe(10);
    expect(second.nextCursor).toBeNull();
  });

  it('shows the seller and the exact address to the specialist only while the job is theirs', async () => {
    const { buyer, specialist, one } = await bookingAt(vigie, 'requested');
    const hidden = {
      seller: { name: null, phone: null },
      buyer: { phone: null },
      place: { ...LE_HAVRE, street: null },
    };
    const shown = {
      seller: { phone: '+33639980003' },
      place: { lat: 49.5, street: '8 allée des Tilleuls' },
    };
    expect(await specialist.getBooking(one)).toMatchObject(hidden);
    expect(await specialist.acceptBooking(one)).toMatchObject(shown);
    expect(await buyer.cancelBooking(one)).toMatchObject(shown);
    expect(await specialist.getBooking(one)).toMatchObject(hidden);
  });

  it('cannot be accepted late, even before the sweep has expired it', async () => {
    const { specialist, one } = await bookingAt(vigie, 'requested');
    vigie.clock.offsetMs += 24 * HOUR_MS;
    const [outcome] = await outcomes([specialist.acceptBooking(one)]);
    // The sweep runs by itself each minute, and may just have got there first.
    expect(['request_expired', 'move_not_allowed']).toContain(outcome);
  });

  it('has one legal history when an acceptance races a cancellation', async () => {
    const { buyer, specialist, one, read } = await bookingAt(vigie, 'requested');
    const [accepted] = await outcomes([specialist.acceptBooking(one), buyer.cancelBooking(one)]);
    const moves = (await read()).timeline.map(({ move }) => move);
    expect(moves).toEqual(
      accepted === 'done' ? ['request', 'accept', 'cancel'] : ['request', 'cancel'],
    );
    expect(await kindsToldTo(specialist)).toEqual(['booking.requested', 'booking.cancelled']);
  });
});
