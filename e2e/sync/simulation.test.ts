import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useServer } from '../../apps/server/test/harness';
import { download } from '../../apps/server/test/pictures';
import { allOk, bookingAt, SUMMARY } from '../../apps/server/test/story';
import { NETWORK, Phone } from './phone';

const vigie = useServer({ RATE_LIMIT_FACTOR: '10000' });
const SEEDS = Number(process.env.SEEDS ?? 30);
const CODES = allOk().map(({ code }) => code);
/** Few, so that the same point is often answered again while it is on its way. */
const BUSY_CODES = CODES.slice(0, 5);

function diceFor(seed) {
  const throws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  let thrown = 0;
  return (choices) => choices[throws[thrown++ % throws.length] % choices.length];
}

it.each(Array.from({ length: SEEDS }, (_, seed) => seed))(
  'no answer or photo is lost to lost requests, lost replies, reordering and kills: seed %i',
  async (seed) => {
    const story = await bookingAt(vigie, 'accepted');
    const phone = new Phone(vigie, story);
    const [pick, weather] = [diceFor(seed), diceFor(-1 - seed)];

    // A request that is held up looks lost to the phone, and reaches the server after later ones.
    const heldUp = [];
    const holdsUp = (send) => (heldUp.push(send), NETWORK.losesRequest());
    const faults = [...Object.values(NETWORK), NETWORK.works, NETWORK.works, holdsUp, holdsUp];
    phone.network = (send) => weather(faults)(send);

    const shown = { answers: new Map(), photos: new Set() };
    const answer = (code, note) => {
      const result = pick(['ok', 'warning', 'defect']);
      phone.answer(code, result, note);
      shown.answers.set(code, { code, result, note });
    };
    const work = [
      (step) => answer(pick(BUSY_CODES), `step ${step}`),
      (step) => answer(pick(BUSY_CODES), `step ${step}`),
      (step) => shown.photos.add(phone.photograph(CODES[step])),
      () => {
        const picture = pick(phone.work.pictures.of(phone.bookingId));
        if (picture) phone.work.pictures.remove(phone.bookingId, picture);
        shown.photos.delete(picture?.id);
      },
      () => phone.work.pull(phone.bookingId).catch(() => undefined),
    ];
    const mishaps = [
      () => phone.restart(),
      () => phone.work.outbox.flush(),
      () => (phone.work.outbox.flush(), nextTurn()),
      () => heldUp.splice(heldUp.indexOf(pick(heldUp)), 1)[0]?.(),
    ];

    phone.start();
    for (let step = 0; step < 30; step++) await pick([...work, ...mishaps])(step);
    for (const code of CODES) if (!shown.answers.has(code)) answer(code, '');
    phone.work.submit(phone.bookingId, CODES, {
      opinion: 'favourable',
      summary: SUMMARY,
      replies: [],
    });
    const price = { negotiatedCents: 9200_00, outcomeNote: '' };
    phone.work.outbox.add({ kind: 'price', bookingId: phone.bookingId, price });

    for (let step = 0; step < 500 && phone.work.outbox.waiting().length > 0; step++)
      await pick(mishaps)();
    await Promise.all(heldUp.map((send) => send()));

    expect(phone.queue).toEqual([]);
    const report = await story.buyer.getReport(story.one);
    expect(report.answers).toMatchObject(CODES.map((code) => shown.answers.get(code)));
    expect(new Set(report.pictures.map(({ id }) => id))).toEqual(shown.photos);
    for (const { url } of report.pictures)
      expect((await download(vigie, url)).response.status).toBe(200);
    const moves = (await story.read()).timeline.map(({ move }) => move);
    expect(moves).toEqual([
      'request',
      'accept',
      'start',
      'submitReport',
      'openNegotiation',
      'enterPrice',
    ]);
  },
);
