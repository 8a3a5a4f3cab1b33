import { randomUUID } from 'node:crypto';
import { checklistFor } from '@vigie/domain';
import { addBuyer, addSpecialist, LE_HAVRE } from './people';

const PEUGEOT = {
  make: 'Peugeot',
  model: '308',
  year: 2018,
  fuel: 'petrol',
  gearbox: 'manual',
  engine: null,
  vin: null,
  mileageKm: null,
  plate: null,
  listingUrl: null,
};

export const SUMMARY = 'Voiture saine et suivie, deux pneus à prévoir.';

/** By default for Saturday at 10:00, three days on. */
export async function requestFor(buyer, specialist, { nthSlot = 6, ...changes } = {}) {
  const { slots } = await buyer.listSlots({ specialistId: specialist.id });
  return {
    specialistId: specialist.id,
    slotStart: slots[nthSlot].start,
    rateBp: 1000,
    vehicle: PEUGEOT,
    location: { ...LE_HAVRE, lat: 49.5, street: '8 allée des Tilleuls' },
    askingCents: 10_000_00,
    seller: { name: 'M. Durand', phone: '+33639980003' },
    startEarly: true,
    ...changes,
  };
}

export function allOk(deviceId = randomUUID()) {
  const blank = { result: 'ok', findings: [], reading: null, note: '', replaces: null };
  return checklistFor(1, PEUGEOT).map(({ code }) => ({
    ...blank,
    code,
    revision: { deviceId, count: 1 },
  }));
}

const STEPS = {
  requested: () => undefined,
  accepted: ({ specialist, one }) => specialist.acceptBooking(one),
  started: ({ specialist, one }) => specialist.startInspection(one),
  reported: ({ specialist, one }, { opinion = 'favourable' }) =>
    specialist.submitReport({
      ...one,
      opinion,
      summary: SUMMARY,
      answers: allOk(),
      pictureIds: [],
    }),
  priced: ({ specialist, one }, { negotiatedCents = 9200_00 }) =>
    specialist.enterPrice({ ...one, negotiatedCents, outcomeNote: '' }),
};

/** Plays a booking through the API as far as a step, with new people unless some are given. */
export async function bookingAt(vigie, last, options = {}) {
  const buyer = options.buyer ?? (await addBuyer(vigie, options.card));
  const specialist = options.specialist ?? (await addSpecialist(vigie, options.profile));
  const { id } = await buyer.createBooking(await requestFor(buyer, specialist, options.request));
  const one = { bookingId: id };
  const story = {
    buyer,
    specialist,
    one,
    read: () => buyer.getBooking(one),
    rows: (table) => vigie.db.selectFrom(table).selectAll().where('bookingId', '=', id).execute(),
    /** Confirms the figures on the buyer's screen, and lets the charge run. */
    async confirm() {
      const { negotiatedCents, feeCents } = await story.read();
      await buyer.confirmPrice({ ...one, negotiatedCents, feeCents });
      await vigie.server.finishJobs();
      return story.read();
    },
  };
  for (const [name, step] of Object.entries(STEPS)) {
    await step(story, options);
    if (name === last) break;
  }
  return story;
}

export async function kindsToldTo(person) {
  const { notifications } = await person.listNotifications({});
  return notifications.map(({ kind }) => kind).reverse();
}

/** The error code of each call, or "done". */
export async function outcomes(calls) {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'done',
        (error) => error.code,
      ),
    ),
  );
}
