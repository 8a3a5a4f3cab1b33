import { describe, expect, it } from 'vitest';
import { useServer } from '../../apps/server/test/harness';
import { allOk, bookingAt, SUMMARY } from '../../apps/server/test/story';
import { NETWORK, Phone } from './phone';

const vigie = useServer({ RATE_LIMIT_FACTOR: '1' });
const CODES = allOk().map(({ code }) => code);
const [POINT] = CODES;

async function offlinePhone(step = 'started') {
  const story = await bookingAt(vigie, step);
  const phone = new Phone(vigie, story);
  phone.network = NETWORK.losesRequest;
  const onServer = async () => (await story.specialist.listAnswers(story.one)).answers;
  return { ...story, phone, onServer };
}

function submit(phone) {
  phone.work.submit(phone.bookingId, CODES, {
    opinion: 'favourable',
    summary: SUMMARY,
    replies: [],
  });
}

async function reconnect(phone) {
  await phone.sync();
  phone.network = NETWORK.works;
  phone.requests.length = 0;
  await phone.sync();
}

describe('a specialist’s work', () => {
  it('sends 150 queued answers in one request', async () => {
    const { phone, onServer } = await offlinePhone();
    for (const code of CODES) phone.answer(code, 'ok');
    await reconnect(phone);
    expect(phone.requests).toEqual(['put answers']);
    expect([(await onServer()).length, phone.queue]).toEqual([150, []]);
  });

  it('is all there when the app is killed at point 87', async () => {
    const { phone } = await offlinePhone();
    for (const code of CODES.slice(0, 87)) phone.answer(code, 'warning', code);
    phone.restart();
    const notes = CODES.map((code) => phone.work.answers.to(phone.bookingId, code)?.note);
    expect(notes).toEqual([...CODES.slice(0, 87), ...Array(63).fill(undefined)]);
  });

  it('stays queued when a Wi-Fi login page answers', async () => {
    const { phone } = await offlinePhone();
    phone.network = NETWORK.asksToLogIn;
    phone.answer(POINT, 'ok');
    phone.photograph(POINT);
    await phone.sync();
    expect(phone.work.outbox.waiting()).toHaveLength(2);
  });

  it('keeps a newer answer when the older one is acknowledged', async () => {
    const { phone, onServer } = await offlinePhone();
    phone.network = async (send) => {
      phone.network = NETWORK.losesRequest;
      const reply = await send();
      phone.answer(POINT, 'defect');
      return reply;
    };
    phone.answer(POINT, 'ok');
    await phone.sync();
    expect(phone.queue).toMatchObject([{ change: { result: 'defect' } }]);
    await reconnect(phone);
    expect(await onServer()).toMatchObject([{ result: 'defect' }]);
  });

  it('never has a defect turned into "ok" by a second device, until its user has seen it', async () => {
    const story = await offlinePhone();
    const tablet = new Phone(vigie, story);
    for (const code of CODES) story.phone.answer(code, 'ok');
    submit(story.phone);
    tablet.answer(POINT, 'defect');
    await tablet.sync();

    await reconnect(story.phone);
    expect(story.phone.work.answers.rivalOf(story.phone.bookingId, POINT)).toMatchObject({
      result: 'defect',
    });
    expect((await story.read()).status).toBe('in_progress');

    story.phone.answer(POINT, 'warning');
    submit(story.phone);
    await story.phone.sync();
    expect((await story.buyer.getReport(story.one)).answers[0].result).toBe('warning');
  });

  it('holds the report back while the link is cut after 3 of 6 photos', async () => {
    const { phone, buyer, one, read } = await offlinePhone();
    let uploads = 0;
    phone.network = (send, route) =>
      route === 'put pictures' && ++uploads > 3 ? NETWORK.losesRequest() : send();
    const ids = Array.from({ length: 6 }, () => phone.photograph(POINT));
    for (const code of CODES) phone.answer(code, 'ok');
    submit(phone);
    await phone.sync();
    expect([(await read()).status, phone.photos.size]).toEqual(['in_progress', 6]);

    await reconnect(phone);
    expect((await buyer.getReport(one)).pictures.map(({ id }) => id)).toEqual(ids);
    expect([phone.queue, phone.photos.size]).toEqual([[], 0]);
  });

  it('is kept, and marked as refused, when the buyer cancelled before the start arrived', async () => {
    const { phone, buyer, one, read } = await offlinePhone('accepted');
    phone.start();
    phone.answer(POINT, 'defect', 'Carte grise barrée.');
    const id = phone.photograph(POINT);
    await buyer.cancelBooking(one);

    await reconnect(phone);
    expect((await read()).status).toBe('cancelled');
    expect(phone.queue.map(({ refused }) => refused)).toEqual(Array(3).fill('move_not_allowed'));
    expect([phone.work.answers.to(one.bookingId, POINT).note, phone.photos.has(id)]).toEqual([
      'Carte grise barrée.',
      true,
    ]);
  });

  it('with 150 answers and 300 photos, drains under the real rate limit with no refusal', async () => {
    const { phone, buyer, one } = await offlinePhone('accepted');
    phone.start();
    for (const code of CODES) {
      phone.answer(code, 'ok');
      phone.photograph(code);
      phone.photograph(code);
    }
    submit(phone);
    phone.network = NETWORK.works;
    // Over 300 requests: if they fit in a minute, the outbox has to sit out the limit by itself.
    await expect
      .poll(() => phone.work.outbox.waiting().length, { timeout: 280_000, interval: 500 })
      .toBe(0);
    expect(phone.queue).toEqual([]);
    expect((await buyer.getReport(one)).pictures).toHaveLength(300);
  }, 300_000);
});
