import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { allOk, bookingAt, kindsToldTo, SUMMARY } from '../../../test/story';

const vigie = useServer();
const [PHONE, TABLET] = [randomUUID(), randomUUID()];
const report = (one, answers) => ({
  ...one,
  opinion: 'favourable',
  summary: SUMMARY,
  answers,
  pictureIds: [],
});
const change = (deviceId, count, result, more) => ({
  ...allOk()[40],
  result,
  revision: { deviceId, count },
  ...more,
});

describe('answers', () => {
  it('keep a device’s newest revision, in whatever order they arrive', async () => {
    const { specialist, one } = await bookingAt(vigie, 'started');
    const newer = change(PHONE, 2, 'defect', {
      reading: 1.4,
      findings: ['worn'],
      note: '"{a,b}" \\ 🚗',
    });
    await specialist.saveAnswers({ ...one, answers: [newer] });
    const late = await specialist.saveAnswers({ ...one, answers: [change(PHONE, 1, 'ok')] });
    expect(late.saved).toEqual([{ code: newer.code, revision: { deviceId: PHONE, count: 1 } }]);
    const { replaces, ...stored } = newer;
    expect((await specialist.listAnswers(one)).answers).toEqual([stored]);
  });

  it('never turn another device’s defect into "ok" unseen', async () => {
    const { specialist, one } = await bookingAt(vigie, 'started');
    await specialist.saveAnswers({ ...one, answers: [change(PHONE, 1, 'defect')] });
    expect(
      await specialist.saveAnswers({ ...one, answers: [change(TABLET, 99, 'ok')] }),
    ).toMatchObject({
      saved: [],
      conflicts: [{ result: 'defect' }],
    });
    await expect(specialist.submitReport(report(one, allOk(TABLET)))).rejects.toThrow(
      'answers_conflict',
    );

    const seen = change(TABLET, 100, 'ok', { replaces: { deviceId: PHONE, count: 1 } });
    expect((await specialist.saveAnswers({ ...one, answers: [seen] })).conflicts).toEqual([]);
  });

  it.each([{ code: 'tyres.unknown' }, { findings: ['blue_smoke'] }, { reading: 400 }])(
    'are refused with %j, which the checklist does not have',
    async (wrong) => {
      const { specialist, one } = await bookingAt(vigie, 'started');
      const answers = [change(PHONE, 1, 'defect', wrong)];
      await expect(specialist.saveAnswers({ ...one, answers })).rejects.toThrow('invalid_input');
    },
  );
});

describe('a report', () => {
  it('is refused at 149, or with a point not checked for no reason, and names the point', async () => {
    const { specialist, one } = await bookingAt(vigie, 'started');
    const [first, ...rest] = allOk();
    for (const answers of [rest, [{ ...first, result: 'not_checked' }, ...rest]]) {
      await expect(specialist.submitReport(report(one, answers))).rejects.toMatchObject({
        code: 'checklist_incomplete',
        details: { codes: [first.code] },
      });
    }
  });

  it('is hidden until it is submitted, and never changes afterwards', async () => {
    const { buyer, specialist, one } = await bookingAt(vigie, 'started');
    await specialist.saveAnswers({ ...one, answers: allOk(PHONE) });
    await expect(buyer.getReport(one)).rejects.toThrow('too_early');

    const booking = await specialist.submitReport(report(one, allOk(PHONE)));
    expect(booking.timeline.slice(-2).map(({ status }) => status)).toEqual([
      'report_delivered',
      'negotiating',
    ]);
    expect(booking.guaranteeUntil).toBe(booking.reportDeliveredAt.replace('-01-', '-03-'));

    const afterwards = specialist.saveAnswers({ ...one, answers: [change(PHONE, 2, 'defect')] });
    await expect(afterwards).rejects.toThrow('move_not_allowed');
    const { answers } = await buyer.getReport(one);
    expect(answers.map(({ code, result }) => [code, result])).toEqual(
      allOk().map(({ code }) => [code, 'ok']),
    );
  });

  it('ends the booking with no fee and no negotiation when it is unfavourable', async () => {
    const { buyer, specialist, one, read } = await bookingAt(vigie, 'reported', {
      opinion: 'unfavourable',
    });
    expect(await read()).toMatchObject({ status: 'no_purchase', feeCents: 0, payment: null });
    expect(await kindsToldTo(buyer)).toContain('report.delivered');
    const price = specialist.enterPrice({ ...one, negotiatedCents: 9000_00, outcomeNote: '' });
    await expect(price).rejects.toThrow('move_not_allowed');
  });
});
