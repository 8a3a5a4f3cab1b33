import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { allOk, bookingAt, kindsToldTo, SUMMARY } from '../../../test/story';

const vigie = useServer();
const LATER = '2027-01-20T09:00:00.000Z';
const starts = async (person, one) =>
  (await person.listOtherSlots(one)).slots.map(({ start }) => start);

describe('another slot', () => {
  it.each([
    ['buyer', 'specialist'],
    ['specialist', 'buyer'],
  ])(
    'proposed by the %s takes effect when the %s accepts, with its reminder',
    async (proposer, other) => {
      const story = await bookingAt(vigie, 'accepted');
      const proposal = { ...story.one, slotStart: LATER };
      const { slot: first } = await story[proposer].proposeSlot(proposal);
      await expect(story[proposer].acceptSlot(proposal)).rejects.toThrow('move_not_allowed');
      expect(await story[other].acceptSlot(proposal)).toMatchObject({
        slot: { start: LATER },
        proposal: null,
      });

      const free = await starts(story.buyer, story.one);
      expect([free.includes(first.start), free.includes(LATER)]).toEqual([true, false]);
      await vigie.wait(12 * 24);
      expect((await story.read()).status).toBe('accepted');
      await vigie.wait(36);
      expect((await kindsToldTo(story[proposer])).slice(-2)).toEqual([
        'slot.accepted',
        'reminder.visit',
      ]);
    },
  );

  it('is refused when it is no longer the one that was seen, or has been booked meanwhile', async () => {
    const { buyer, specialist, one, read } = await bookingAt(vigie, 'accepted');
    const { slot } = await buyer.proposeSlot({ ...one, slotStart: LATER });
    await expect(
      specialist.acceptSlot({ ...one, slotStart: '2027-01-21T09:00:00.000Z' }),
    ).rejects.toThrow('move_not_allowed');
    await bookingAt(vigie, 'requested', { specialist, request: { slotStart: LATER } });
    await expect(specialist.acceptSlot({ ...one, slotStart: LATER })).rejects.toThrow('slot_taken');
    await specialist.refuseSlot(one);
    expect(await read()).toMatchObject({ slot, proposal: null });
  });
});

describe('the exact address', () => {
  const street = '1 rue Basse';

  it('can follow the booking, and the specialist is told when it is outside their radius', async () => {
    const { buyer, specialist, one } = await bookingAt(vigie, 'accepted');
    await buyer.giveAddress({
      ...one,
      location: { inseeCode: '76351', lat: 49.51, lng: 0.12, street },
    });
    expect(await specialist.getBooking(one)).toMatchObject({
      place: { street, lat: 49.51 },
      beyondRadius: false,
    });

    await buyer.giveAddress({
      ...one,
      location: { inseeCode: '76540', lat: 49.44, lng: 1.09, street },
    });
    expect(await specialist.getBooking(one)).toMatchObject({
      place: { label: 'Rouen' },
      distanceKm: 65,
      beyondRadius: true,
    });
    expect((await kindsToldTo(specialist)).slice(-2)).toEqual([
      'address.given',
      'address.beyond_radius',
    ]);
  });

  it.each([
    [{ inseeCode: '76351', lat: 50.85, lng: 4.35 }, 'france_only'],
    [{ inseeCode: '13055', lat: 43.3, lng: 5.38 }, 'out_of_range'],
  ])('is refused at %j', async (location, code) => {
    const { buyer, one } = await bookingAt(vigie, 'accepted');
    await expect(buyer.giveAddress({ ...one, location: { ...location, street } })).rejects.toThrow(
      code,
    );
  });
});

it('a report must answer each of the buyer’s questions', async () => {
  const { buyer, specialist, one } = await bookingAt(vigie, 'started', {
    request: { questions: ['Attelage ?', 'Fumeur ?'] },
  });
  const submit = (replies) =>
    specialist.submitReport({
      ...one,
      opinion: 'favourable',
      summary: SUMMARY,
      answers: allOk(),
      pictureIds: [],
      replies,
    });
  for (const replies of [['Non.'], ['Non.', ' ']])
    await expect(submit(replies)).rejects.toThrow('invalid_input');
  await submit(['Non.', 'Oui.']);
  expect((await buyer.getReport(one)).replies).toEqual(['Non.', 'Oui.']);
});
