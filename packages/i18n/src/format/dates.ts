import { DAY_MS, HOUR_MS, MINUTE_MS, type Language } from '@vigie/domain';
import { LOCALES, NBSP } from './locales';

type Instant = string | Date;

/** Without a `zone`, the device's. */
export interface DateFormats {
  /** "6 mars 2027" */
  date: (instant: Instant, zone?: string) => string;
  /** "9 janvier" */
  dayOfMonth: (instant: Instant, zone?: string) => string;
  /** "Samedi 9 janvier" */
  day: (instant: Instant, zone?: string) => string;
  /** "10 h", "11 h 42" */
  time: (instant: Instant, zone?: string) => string;
  /** The same, for minutes from midnight. */
  timeOfDay: (minutes: number) => string;
  /** "Janvier 2027", from "2027-01". */
  month: (yearAndMonth: string) => string;
  /** "Samedi" */
  weekday: (instant: Instant, zone?: string) => string;
  /** "2027-01-09" */
  localDay: (instant: Instant, zone?: string) => string;
  /** "Demain", "Sam.", or the date when it is more than a week away. */
  shortDay: (instant: Instant, zone: string, now: Date) => string;
  /** The time if it was today, else "4 janv." */
  stamp: (instant: Instant, now: Date) => string;
  /** "21 h", "40 min" */
  timeLeft: (until: Date, now: Date) => string;
  /** Calendar days from `now` to the instant, in that zone. */
  daysAhead: (instant: Instant, zone: string | undefined, now: Date) => number;
  /** Whether clocks there show another time than the device's. */
  differsFromDevice: (instant: Instant, zone: string) => boolean;
}

const NEAR_DAYS: Record<Language, string[]> = {
  fr: ['Aujourd’hui', 'Demain'],
  en: ['Today', 'Tomorrow'],
};

function pattern(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: Instant, zone?: string) => string {
  // Building a formatter costs far more than using one.
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    const format =
      byZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    byZone.set(timeZone, format);
    return format.format(new Date(instant));
  };
}

const clock = pattern('en-GB', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const calendar = pattern('en-GB', { day: '2-digit', month: '2-digit', year: 'numeric' });

function localDay(instant: Instant, zone?: string): string {
  return calendar(instant, zone).split('/').reverse().join('-');
}

function dayNumber(instant: Instant, zone?: string): number {
  return Date.parse(localDay(instant, zone)) / DAY_MS;
}

function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function dateFormats(language: Language): DateFormats {
  const french = language === 'fr';

  function dated(options: Intl.DateTimeFormatOptions): DateFormats['date'] {
    const format = pattern(LOCALES[language], { day: 'numeric', ...options });
    return (instant, zone) => {
      const text = format(instant, zone);
      return (french ? text.replace(/\b1 /, '1er ') : text).replace(/^(\w+) /, `$1${NBSP}`);
    };
  }
  const dayOfMonth = dated({ month: 'long' });
  const shortDate = dated({ month: 'short' });
  const weekday = pattern(LOCALES[language], { weekday: 'long' });
  const monthAndYear = pattern(LOCALES[language], { month: 'long', year: 'numeric' });
  const shortWeekday = pattern(LOCALES[language], { weekday: 'short' });

  const time: DateFormats['time'] = (instant, zone) => {
    const [hour = '', minute = ''] = clock(instant, zone).split(':');
    if (!french) return `${hour}:${minute}`;
    return [Number(hour), 'h', ...(minute === '00' ? [] : [minute])].join(NBSP);
  };
  const daysAhead: DateFormats['daysAhead'] = (instant, zone, now) =>
    dayNumber(instant, zone) - dayNumber(now, zone);

  return {
    date: dated({ month: 'long', year: 'numeric' }),
    dayOfMonth,
    day: (instant, zone) => `${capitalised(weekday(instant, zone))} ${dayOfMonth(instant, zone)}`,
    time,
    daysAhead,
    localDay,
    month: (yearAndMonth) => capitalised(monthAndYear(`${yearAndMonth}-01`, 'UTC')),
    timeOfDay: (minutes) => time(new Date(minutes * MINUTE_MS), 'UTC'),
    weekday: (instant, zone) => capitalised(weekday(instant, zone)),
    shortDay: (instant, zone, now) => {
      const ahead = daysAhead(instant, zone, now);
      const inWeek = ahead >= 0 && ahead < 7;
      const farther = inWeek ? capitalised(shortWeekday(instant, zone)) : shortDate(instant, zone);
      return NEAR_DAYS[language][ahead] ?? farther;
    },
    stamp: (instant, now) =>
      daysAhead(instant, undefined, now) === 0 ? time(instant) : shortDate(instant),
    timeLeft: (until, now) => {
      const left = Math.max(0, until.getTime() - now.getTime());
      return left >= HOUR_MS
        ? `${Math.floor(left / HOUR_MS)}${NBSP}h`
        : `${Math.ceil(left / MINUTE_MS)}${NBSP}min`;
    },
    differsFromDevice: (instant, zone) => clock(instant, zone) !== clock(instant),
  };
}
