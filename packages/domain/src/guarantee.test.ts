import { describe, expect, it } from 'vitest';
import { guaranteeUntil, isGuaranteed } from './guarantee';
import { after, DAY_MS } from './time';

const leapCycle = Array.from({ length: 1461 }, (_, day) =>
  after(new Date('2027-01-01T00:00:00Z'), day * DAY_MS),
).flatMap((midnight) => [midnight, after(midnight, DAY_MS - 1)]);

/** Walks the calendar a day at a time, so it shares no month arithmetic with the rule. */
function walkTwoMonths(from) {
  const target = (from.getUTCMonth() + 2) % 12;
  const days = Array.from({ length: 61 }, (_, day) => after(from, (day + 1) * DAY_MS));
  return (
    days.findLast((day) => day.getUTCMonth() === target && day.getUTCDate() <= from.getUTCDate()) ??
    days[60]
  );
}

describe('the guarantee', () => {
  it.each([
    ['2027-01-06T10:30:00.000Z', '2027-03-06T10:30:00.000Z'],
    ['2026-12-31T23:00:00.000Z', '2027-02-28T23:00:00.000Z'],
    ['2027-12-31T08:00:00.000Z', '2028-02-29T08:00:00.000Z'],
    ['2027-07-15T12:00:00.000Z', '2027-09-14T12:00:00.000Z'],
    ['2027-12-01T12:00:00.000Z', '2028-01-31T12:00:00.000Z'],
  ])('of a report delivered at %s ends at %s', (delivered, end) => {
    expect(guaranteeUntil(new Date(delivered)).toISOString()).toBe(end);
  });

  it('lasts two calendar months, and at most 61 days, from every date of a leap cycle', () => {
    expect(leapCycle.map(guaranteeUntil)).toEqual(leapCycle.map(walkTwoMonths));
  });

  it('covers day 30 and never day 61', () => {
    for (const delivered of leapCycle) {
      const until = guaranteeUntil(delivered);
      expect(isGuaranteed(until, after(delivered, 30 * DAY_MS))).toBe(true);
      expect(isGuaranteed(until, after(delivered, 61 * DAY_MS))).toBe(false);
    }
  });

  it('excludes its end', () => {
    const until = new Date('2027-03-06T10:30:00Z');
    expect(isGuaranteed(until, after(until, -1))).toBe(true);
    expect(isGuaranteed(until, until)).toBe(false);
  });
});
