import { TZDate } from '@date-fns/tz';
import { after, DAY_MS, HOUR_MS, LIMITS } from '@vigie/domain';

export const SLOT_MS = 2 * HOUR_MS;
const DAY_MINUTES = 24 * 60;

export interface Agenda {
  timeZone: string;
  /** When each weekly slot starts, in minutes from Monday 00:00, local time, in rising order. */
  weeklySlots: readonly number[];
  /** The starts of the slots that are taken, in milliseconds. */
  taken: readonly number[];
}

/** The starts of the slots that can be booked now, soonest first. */
export function* freeSlots(agenda: Agenda, now: Date): Generator<Date> {
  const first = after(now, LIMITS.slotLeadHours * HOUR_MS);
  const last = after(now, LIMITS.slotHorizonDays * DAY_MS);
  if (agenda.weeklySlots.length === 0) return;

  for (const start of weeklyStarts(agenda, now)) {
    if (start > last) return;
    const overlaps = agenda.taken.some((taken) => Math.abs(taken - start.getTime()) < SLOT_MS);
    if (start >= first && !overlaps) yield start;
  }
}

/** Walks the local calendar from today on, so a slot keeps its hour across a clock change. */
function* weeklyStarts({ timeZone, weeklySlots }: Agenda, now: Date): Generator<Date> {
  const today = new TZDate(now, timeZone);
  const [year, month] = [today.getFullYear(), today.getMonth()];
  const sinceMonday = (today.getDay() + 6) % 7;

  for (let monday = today.getDate() - sinceMonday; ; monday += 7) {
    for (const minute of weeklySlots) {
      const day = monday + Math.floor(minute / DAY_MINUTES);
      if (day < today.getDate()) continue;
      yield new Date(new TZDate(year, month, day, 0, minute % DAY_MINUTES, timeZone).getTime());
    }
  }
}
