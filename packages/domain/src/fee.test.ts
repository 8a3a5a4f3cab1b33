import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeFee, exampleDeal, isLargeSaving, settle, specialistShare } from './fee';
import { LIMITS } from './limits';

const deals = fc.record({
  askingCents: fc.integer(LIMITS.askingCents),
  negotiatedCents: fc.integer({ min: 1, max: LIMITS.askingCents.max }),
  rateBp: fc.integer(LIMITS.rateBp),
});

describe('the fee', () => {
  it.each([
    [10_000_00, 9200_00, 1000, 80_00],
    [10_000_00, 9885_50, 2900, 33_21],
    [10_000_00, 9999_95, 1000, 1],
    [10_000_00, 9999_96, 1000, 0],
    [10_000_00, 10_000_00, 3000, 0],
    [10_000_00, 10_500_00, 3000, 0],
    [500_000_00, 1, 3000, 150_000_00],
  ])('on %i negotiated to %i at %i bp is %i', (askingCents, negotiatedCents, rateBp, fee) => {
    expect(computeFee({ askingCents, negotiatedCents, rateBp })).toBe(fee);
  });

  it('is the exact share rounded to the nearest cent, halves up', () => {
    const property = fc.property(deals, (deal) => {
      const saving = BigInt(Math.max(0, deal.askingCents - deal.negotiatedCents));
      const error = BigInt(computeFee(deal)) * 10_000n - saving * BigInt(deal.rateBp);
      return error > -5000n && error <= 5000n;
    });
    fc.assert(property, { seed: 1, numRuns: 20_000 });
  });

  it('leaves the buyer the rest of the saving', () => {
    expect(settle({ askingCents: 10_000_00, negotiatedCents: 9200_00, rateBp: 1000 })).toEqual({
      savingCents: 800_00,
      feeCents: 80_00,
      gainCents: 720_00,
    });
  });

  it('goes to the specialist, less the platform’s share', () => {
    expect(specialistShare(80_00, 0)).toBe(80_00);
    expect(specialistShare(33_21, 1500)).toBe(28_23);
  });
});

describe('a saving', () => {
  it('is large above 30 %, and not at it', () => {
    expect(isLargeSaving({ askingCents: 10_000_00, negotiatedCents: 7000_00 })).toBe(false);
    expect(isLargeSaving({ askingCents: 10_000_00, negotiatedCents: 6999_99 })).toBe(true);
  });

  it('in the worked example is round and plausible at every asking price', () => {
    expect(exampleDeal(10_000_00, 1000).negotiatedCents).toBe(9200_00);
    const property = fc.property(deals, ({ askingCents, rateBp }) => {
      const { savingCents } = settle(exampleDeal(askingCents, rateBp));
      return savingCents % 10_00 === 0 && Math.abs(savingCents / askingCents - 0.08) <= 0.011;
    });
    fc.assert(property, { seed: 2, numRuns: 2000 });
  });
});
