export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Runs at the usual pace, shifted: for tests, and for the trial's jump to tomorrow. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
