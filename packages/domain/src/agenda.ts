/** A calendar day where the specialist is, as "2027-01-09". */
export type LocalDay = string;

export interface DayException {
  off: boolean;
  /** One-off slots, in minutes from midnight. */
  extra: number[];
}

/** All in the specialist's own local time, so that a slot keeps its hour when the clocks change. */
export interface Availability {
  /** When each weekly slot starts, in minutes from Monday 00:00. */
  weeklySlots: readonly number[];
  exceptions: Partial<Record<LocalDay, DayException>>;
}

export const DAY_MINUTES = 24 * 60;

/** Monday is 0. */
export function weekdayOf(day: LocalDay): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function addDays(day: LocalDay, days: number): LocalDay {
  return new Date(Date.parse(day) + days * DAY_MINUTES * 60_000).toISOString().slice(0, 10);
}

export function weeklyStartsOn(weekday: number, weeklySlots: readonly number[]): number[] {
  const ofTheDay = weeklySlots.filter((minute) => Math.floor(minute / DAY_MINUTES) === weekday);
  return ofTheDay.map((minute) => minute % DAY_MINUTES);
}

/** The minutes from midnight at which a slot starts that day, in order. */
export function startsOn(day: LocalDay, { weeklySlots, exceptions }: Availability): number[] {
  const { off = false, extra = [] } = exceptions[day] ?? {};
  if (off) return [];
  return [...new Set([...weeklyStartsOn(weekdayOf(day), weeklySlots), ...extra])].sort(
    (a, b) => a - b,
  );
}
