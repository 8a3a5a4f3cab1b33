import type { Booking } from '@vigie/api';
import { after, DAY_MS, earliest, MINUTE_MS } from '@vigie/domain';
import type { Caller } from '../infra/access-tokens';
import type { AdjustableClock } from '../infra/clock';
import type { Transaction } from '../infra/context';
import { createBooking, enterPrice, plainMove } from '../modules/bookings';
import { saveCard } from '../modules/cards';
import { saveAnswers, submitReport } from '../modules/inspections';
import { confirmPrice } from '../modules/payments';
import { searchTowns } from '../modules/places';
import { listSlots, requireOwnProfile } from '../modules/specialists';
import type { Server } from '../server';
import { sampleAnswers, SUMMARIES, type SampleCar } from './sample-cars';
import { playClaim } from './sample-claim';
import { addSamplePictures } from './sample-pictures';

/** How many checkpoints the inspection in progress has left. */
const LEFT_TO_ANSWER = 4;

interface Cast {
  server: Server;
  clock: AdjustableClock;
  buyer: Caller;
  specialist: Caller;
}

/** Plays a sample booking through the real use cases, in the past, as far as its stage. */
export async function playBooking(cast: Cast, car: SampleCar, today: Date): Promise<void> {
  const { server, clock, buyer, specialist } = cast;
  const { stage, opinion = 'favourable', negotiatedCents = 0 } = car;

  /** Takes a step some minutes after the last one. */
  function later(minutes: number, step: (tx: Transaction) => Promise<Booking>): Promise<Booking> {
    clock.set(after(clock.now(), minutes * MINUTE_MS));
    return server.ctx.transaction(step);
  }

  clock.set(after(today, -car.daysAgo * DAY_MS - 150 * MINUTE_MS));
  const booking = await later(0, (tx) => request(tx, cast, car));
  const one = { bookingId: booking.id };
  if (stage === 'requested') return;

  const answer = stage === 'declined' ? 'decline' : 'accept';
  await later(35, (tx) => plainMove(answer, 'specialist')(tx, specialist, one));
  if (stage === 'cancelled') await later(50, (tx) => plainMove('cancel', 'buyer')(tx, buyer, one));
  if (['declined', 'cancelled', 'accepted'].includes(stage)) return;

  clock.set(earliest(new Date(booking.slot.start), after(today, -40 * MINUTE_MS)));
  await later(4, (tx) => plainMove('start', 'specialist')(tx, specialist, one));
  const answers = sampleAnswers(car);
  const pictureIds = await addSamplePictures(server.ctx, specialist, booking.id);
  if (stage === 'inspecting') {
    await saveAnswers(server.ctx, specialist, {
      ...one,
      answers: answers.slice(0, -LEFT_TO_ANSWER),
    });
    return;
  }
  const report = {
    ...one,
    opinion,
    summary: SUMMARIES[opinion],
    answers,
    pictureIds,
    replies: car.question ? [car.question[1]] : [],
  };
  await later(98, (tx) => submitReport(tx, specialist, report));
  if (stage === 'reported') return;

  const price = { ...one, negotiatedCents, largeSavingConfirmed: false };
  const outcomeNote = 'Le vendeur déduit les deux pneus et la distribution à refaire.';
  const priced = await later(28, (tx) => enterPrice(tx, specialist, { ...price, outcomeNote }));
  if (stage === 'priced') return;

  if (car.cardDeclines) await saveCard(server.ctx, buyer, { token: 'test_insufficient_funds' });
  await later(47, (tx) => confirmPrice(tx, buyer, { ...price, feeCents: priced.feeCents ?? 0 }));
  await server.finishJobs();
  await saveCard(server.ctx, buyer, { token: 'test_success' });
  clock.set(after(clock.now(), car.claimed ? 12 * DAY_MS : 0));
  if (car.claimed) await playClaim(server, buyer, booking.id);
}

async function request(tx: Transaction, cast: Cast, car: SampleCar): Promise<Booking> {
  const { buyer, specialist } = cast;
  const profile = await requireOwnProfile(tx, specialist);
  const { slots } = await listSlots(tx, buyer, { specialistId: specialist.id });
  // A visit still to come is days away, so that it outlasts a first look at the trial.
  const slot = slots[car.daysAgo === 0 ? 9 : 0];
  const [place] = searchTowns(car.town).places;
  if (!slot || !place) throw new Error(`The sample car in ${car.town} cannot be booked`);

  return createBooking(tx, buyer, {
    specialistId: specialist.id,
    slotStart: slot.start,
    rateBp: profile.rateBp,
    vehicle: car.vehicle,
    location: { ...place, street: '8 allée de l’Exemple' },
    askingCents: car.askingCents,
    seller: { name: 'M. Durand (fictif)', phone: '+33639989998' },
    questions: car.question ? [car.question[0]] : [],
    startEarly: true,
  });
}
