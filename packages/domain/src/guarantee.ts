import { after, DAY_MS, earliest } from './time';

const MONTHS = 2;
/** Two months last 62 days from July and from December; the guarantee never reaches day 61. */
const LONGEST_DAYS = 61;

/** The first instant that the guarantee no longer covers. */
export function guaranteeUntil(deliveredAt: Date): Date {
  const year = deliveredAt.getUTCFullYear();
  const month = deliveredAt.getUTCMonth() + MONTHS;
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();

  const end = new Date(deliveredAt);
  end.setUTCFullYear(year, month, Math.min(deliveredAt.getUTCDate(), lastDay));
  return earliest(end, after(deliveredAt, LONGEST_DAYS * DAY_MS));
}

export function isGuaranteed(until: Date, now: Date): boolean {
  return now < until;
}
