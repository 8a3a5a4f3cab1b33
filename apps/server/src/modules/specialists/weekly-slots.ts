import { TZDate } from '@date-fns/tz';
import {
  addDays,
  after,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  startsOn,
  type Availability,
  type LocalDay,
} from '@vigie/domain';

export const SLOT_MS = 2 * HOUR_MS;

export interface Agenda extends Availability {
  timeZone: string;
  /** The starts of the slots that are taken, in milliseconds. */
  taken: readonly number[];
}

export function localDay(instant: Date, timeZone: string): LocalDay {
  return new TZDate(instant, timeZone).toISOString().slice(0, 10);
}

/** The starts of the slots that can be booked now, soonest first. */
export function* freeSlots(agenda: Agenda, now: Date): Generator<Date> {
  const first = after(now, LIMITS.slotLeadHours * HOUR_MS);
  const last = after(now, LIMITS.slotHorizonDays * DAY_MS);
  const today = localDay(now, agenda.timeZone);

  // Walks the local calendar, so that a slot keeps its hour across a clock change.
  for (let ahead = 0; ahead <= LIMITS.slotHorizonDays + 1; ahead++) {
    const day = addDays(today, ahead);
    const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
    for (const minute of startsOn(day, agenda)) {
      const start = new Date(
        new TZDate(year, month - 1, date, 0, minute, agenda.timeZone).getTime(),
      );
      const overlaps = agenda.taken.some((taken) => Math.abs(taken - start.getTime()) < SLOT_MS);
      if (start >= first && start <= last && !overlaps) yield start;
    }
  }
}
