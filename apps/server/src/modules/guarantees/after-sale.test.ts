import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { decideClaim } from '.';
import { useServer } from '../../../test/harness';
import { addSpecialist, LE_HAVRE } from '../../../test/people';
import { download, JPEG } from '../../../test/pictures';
import { bookingAt, kindsToldTo, outcomes } from '../../../test/story';
import { settleDispute } from '../bookings';

const vigie = useServer();
const asStaff = (useCase, input) => vigie.ctx.transaction((tx) => useCase(tx, input));
const claim = ({ buyer, one }, more) =>
  buyer.fileClaim({
    ...one,
    description: 'L’embrayage patine.',
    code: null,
    pictureIds: [],
    ...more,
  });

describe('a claim', () => {
  it('goes from open, with its photo and the specialist’s reply, to one decision and its refund', async () => {
    const story = await bookingAt(vigie, 'priced');
    const { buyer, specialist, one } = story;
    await story.confirm();
    const { stored } = await buyer.uploadDocument(
      { documentId: randomUUID(), kind: 'claim' },
      { file: JPEG },
    );
    const twice = await outcomes(
      [1, 2].map(() => claim(story, { code: 'road_test.under_load', pictureIds: [stored] })),
    );
    expect(twice.sort()).toEqual(['claim_already_open', 'done']);

    const [open] = (await specialist.replyToClaim({ ...one, reply: 'Il ne patinait pas.' })).claims;
    expect([open.status, (await download(vigie, open.pictures[0].url)).response.status]).toEqual([
      'open',
      200,
    ]);
    const decide = (refundCents) =>
      asStaff(decideClaim, {
        ...one,
        claimId: open.id,
        status: 'accepted',
        refundCents,
        reason: 'Devis à l’appui.',
      });
    await expect(decide(80_01)).rejects.toThrow('refund_too_large');
    expect((await outcomes([decide(80_00), decide(80_00)])).sort()).toEqual([
      'done',
      'move_not_allowed',
    ]);
    await vigie.server.finishJobs();

    expect((await buyer.listClaims(one)).claims).toMatchObject([
      { status: 'accepted', reply: 'Il ne patinait pas.', decision: { refundCents: 80_00 } },
    ]);
    expect((await story.read()).creditNotes).toMatchObject([{ amountCents: 80_00 }]);
  });

  it('needs a report, however the booking ended, and is refused once the guarantee is over', async () => {
    await expect(claim(await bookingAt(vigie, 'started'))).rejects.toThrow('too_early');
    const story = await bookingAt(vigie, 'reported', { opinion: 'unfavourable' });
    const [{ id: claimId }] = (await claim(story)).claims;
    await asStaff(decideClaim, {
      ...story.one,
      claimId,
      status: 'rejected',
      reason: 'Signalé au rapport.',
    });
    await vigie.wait(61 * 24);
    await expect(claim(story)).rejects.toThrow('guarantee_over');
  });
});

describe('a disputed price', () => {
  async function disputed() {
    const story = await bookingAt(vigie, 'priced');
    await story.buyer.disputePrice({ ...story.one, message: 'C’était 9 500 €.' });
    return story;
  }

  it('that staff correct still waits for the buyer', async () => {
    const story = await disputed();
    await asStaff(settleDispute, {
      ...story.one,
      reason: 'Vu le certificat de cession.',
      negotiatedCents: 9500_00,
    });
    expect(await story.read()).toMatchObject({
      status: 'negotiating',
      disputed: false,
      feeCents: 50_00,
      payment: null,
    });
    expect(await story.rows('tickets')).toMatchObject([
      { resolution: 'Vu le certificat de cession.' },
    ]);
    expect((await story.confirm()).invoice.amountCents).toBe(50_00);
  });

  it('can be ended with no fee, once', async () => {
    const story = await disputed();
    const end = () => asStaff(settleDispute, { ...story.one, reason: 'Aucun accord.' });
    expect((await outcomes([end(), end()])).sort()).toEqual(['done', 'move_not_allowed']);
    expect(await story.read()).toMatchObject({ status: 'no_purchase', feeCents: 0 });
  });
});

describe('withdrawing from the contract', () => {
  it.each([
    ['accepted', 'cancelled', 0],
    ['priced', 'negotiating', 1],
  ])(
    'once %s leaves the booking %s, with %i ticket and a dated acknowledgement',
    async (step, status, tickets) => {
      const { buyer, one, rows } = await bookingAt(vigie, step);
      const first = await buyer.withdrawFromContract(one);
      expect(first).toMatchObject({ status, withdrawnAt: expect.stringMatching(/^2027-01-06/) });
      expect((await buyer.withdrawFromContract(one)).withdrawnAt).toBe(first.withdrawnAt);
      expect([(await rows('tickets')).length, (await kindsToldTo(buyer)).at(-1)]).toEqual([
        tickets,
        'withdrawal.acknowledged',
      ]);
    },
  );

  it('is refused after 14 days', async () => {
    const { buyer, one } = await bookingAt(vigie, 'priced');
    await vigie.wait(14 * 24);
    await expect(buyer.withdrawFromContract(one)).rejects.toThrow('cooling_off_over');
  });
});

describe('reviews', () => {
  it('keep an exact average and count when written at once, twice, and removed meanwhile', async () => {
    const specialist = await addSpecialist(vigie);
    const stories = [];
    for (let count = 0; count < 5; count++)
      stories.push(await bookingAt(vigie, 'reported', { specialist, opinion: 'unfavourable' }));
    const review = ({ buyer, one }, rating) => buyer.leaveReview({ ...one, rating, comment: '' });
    const [first, ...others] = stories;
    await review(first, 1);

    const removal = vigie.db
      .deleteFrom('reviews')
      .where('bookingId', '=', first.one.bookingId)
      .execute();
    const results = await outcomes([
      removal,
      ...others.flatMap((story, at) => [review(story, 2 + at), review(story, 2 + at)]),
    ]);
    expect(results.filter((code) => code === 'already_reviewed')).toHaveLength(4);
    expect(
      await first.buyer.getSpecialist({ ...LE_HAVRE, specialistId: specialist.id }),
    ).toMatchObject({ rating: 3.5, reviewCount: 4 });
    await expect(review(first, 5)).rejects.toThrow('already_reviewed');
  });

  it('wait for the end, and take the specialist’s public reply and private flag', async () => {
    const story = await bookingAt(vigie, 'priced');
    const { buyer, specialist, one } = story;
    const review = () => buyer.leaveReview({ ...one, rating: 2, comment: 'En retard.' });
    await expect(review()).rejects.toThrow('too_early');
    await story.confirm();
    await review();
    await specialist.replyToReview({ ...one, reply: 'Un bouchon.' });
    expect((await specialist.flagReview({ ...one, message: 'Faux.' })).review.flagged).toBe(true);

    expect((await story.read()).review.flagged).toBe(false);
    expect((await buyer.listReviews({ specialistId: specialist.id })).reviews).toMatchObject([
      { author: 'Élise M.', reply: 'Un bouchon.' },
    ]);
    expect(await story.rows('tickets')).toMatchObject([
      { kind: 'review_flagged', message: 'Faux.' },
    ]);
  });
});
