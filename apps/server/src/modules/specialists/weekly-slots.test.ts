import { describe, expect, it } from 'vitest';
import { freeSlots } from './weekly-slots';

const SUNDAY_AT_TEN = (6 * 24 + 10) * 60;
const sundays = (timeZone, taken = []) => ({
  timeZone,
  weeklySlots: [SUNDAY_AT_TEN],
  exceptions: {},
  taken,
});
const starts = (agenda, now) => [...freeSlots(agenda, new Date(now))].map((s) => s.toISOString());

describe('weekly slots', () => {
  it('keep their local hour across the clock change of 28 March 2027', () => {
    expect(starts(sundays('Europe/Paris'), '2027-03-18T12:00Z').slice(0, 3)).toEqual([
      '2027-03-21T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
      '2027-04-04T08:00:00.000Z',
    ]);
  });

  it('follow the local day when it is already Monday in UTC', () => {
    const agenda = { ...sundays('Pacific/Tahiti'), weeklySlots: [(6 * 24 + 18) * 60] };
    expect(starts(agenda, '2027-01-11T01:00Z')[0]).toBe('2027-01-11T04:00:00.000Z');
  });

  it('run from 2 hours to 90 days ahead', () => {
    const agenda = sundays('America/Guadeloupe');
    expect(starts(agenda, '2027-01-10T12:00Z')[0]).toBe('2027-01-10T14:00:00.000Z');
    const later = starts(agenda, '2027-01-10T12:01Z');
    expect([later[0], later.at(-1)]).toEqual([
      '2027-01-17T14:00:00.000Z',
      '2027-04-04T14:00:00.000Z',
    ]);
  });

  it('leave out whatever overlaps a booking', () => {
    const agenda = sundays('Europe/Paris', [Date.parse('2027-01-10T10:00Z')]);
    expect(starts(agenda, '2027-01-06T12:00Z')[0]).toBe('2027-01-17T09:00:00.000Z');
  });

  it('are none for an empty week', () => {
    expect(starts({ ...sundays('Europe/Paris'), weeklySlots: [] }, '2027-01-06')).toEqual([]);
  });
});
