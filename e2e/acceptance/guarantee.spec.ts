import { randomUUID } from 'node:crypto';
import { createClient } from '@vigie/api';
import { checklistFor, DAY_MS, HOUR_MS } from '@vigie/domain';
import { expect, test } from '../support/fixtures';

const client = (baseUrl, token = null) =>
  createClient({ baseUrl, accessToken: () => token, newIdempotencyKey: randomUUID });

/** Has the sample specialist deliver a report now, through the API: the screens under test come after. */
async function deliverReport(url) {
  const { people } = await client(url).listSamplePeople({});
  const [buyer, specialist] = await Promise.all(
    ['Élise M.', 'Karim B.'].map(async (name) => {
      const { userId } = people.find((person) => person.name === name);
      return client(
        url,
        (await client(url).signInAsSample({ userId, client: 'native' })).accessToken,
      );
    }),
  );
  const [
    {
      specialist: { id: specialistId },
      vehicle,
      place,
      seller,
      askingCents,
      rateBp,
    },
  ] = (await buyer.listBookings({ scope: 'ended' })).bookings;
  const { slots } = await buyer.listSlots({ specialistId });
  const request = {
    specialistId,
    vehicle,
    location: place,
    seller,
    askingCents,
    rateBp,
    slotStart: slots[4].start,
    startEarly: true,
  };
  const one = { bookingId: (await buyer.createBooking(request)).id };

  await specialist.acceptBooking(one);
  await specialist.startInspection(one);
  const ok = {
    result: 'ok',
    findings: [],
    reading: null,
    note: '',
    replaces: null,
    revision: { deviceId: randomUUID(), count: 1 },
  };
  const answers = checklistFor(1, vehicle).map(({ code }) => ({ ...ok, code }));
  await specialist.submitReport({
    ...one,
    opinion: 'unfavourable',
    summary: 'Too worn for what is being asked for it.',
    answers,
    pictureIds: [],
  });
  return one.bookingId;
}

test('check 9: a claim can be filed at 30 days and not at 61, whatever the month of delivery', async ({
  buyer,
  trial,
}) => {
  const start = new Date();
  const bookings = [];
  const opens = (month) => buyer.page.goto(`${trial.url}/bookings/${bookings[month]}/guarantee`);

  const events = Array.from({ length: 12 }, (_, month) => {
    const delivered = Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + 1 + month, 15, 12);
    const atDay30 = async () => {
      await opens(month);
      await buyer.taps('Claim guarantee');
      await buyer.types({ 'The fault, and how you found it': 'The clutch slips.' });
      await buyer.taps('Send the claim');
      await buyer.sees('Open', 'The clutch slips.');
    };
    const atDay61 = async () => {
      await opens(month);
      await buyer.sees(/The guarantee ended on/);
      await expect(buyer.button('Claim guarantee')).toBeDisabled();
    };
    return [
      [delivered, async () => (bookings[month] = await deliverReport(trial.url))],
      // The clock moves by whole hours, so each check comes in the first hours of its day.
      [delivered + 30 * DAY_MS + 2 * HOUR_MS, atDay30],
      [delivered + 61 * DAY_MS + 2 * HOUR_MS, atDay61],
    ];
  });

  for (const [instant, happen] of events.flat().sort(([a], [b]) => a - b)) {
    const hours = Math.ceil(
      (instant - Date.parse((await client(trial.url).getService({})).now)) / HOUR_MS,
    );
    if (hours > 0) await client(trial.url).advanceClock({ hours });
    await happen();
  }
});
