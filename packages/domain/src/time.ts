export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Always 24 hours: deadlines do not stretch or shrink at a clock change. */
export const DAY_MS = 24 * HOUR_MS;

export function after(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function earliest(first: Date, second: Date): Date {
  return first <= second ? first : second;
}
