import type { Read } from './issues';
import { cleanCode } from './text';

/** "9 200,50", "9.200,50", "9,200.50": three digits after a mark make it a thousands mark. */
const GROUPED = /^([1-9]\d{0,2}(?:([ .,'’])\d{3})(?:\2\d{3}){0,2})(?:(?!\2)[.,](\d{1,2}))?$/;
const PLAIN = /^(\d{1,12})()(?:[.,](\d{0,2}))?$/;
/** "10k", "9,5 k", "9k5". */
const THOUSANDS = /^(\d{1,4})(?:[.,](\d{1,3}) ?k| ?k ?(\d{1,3})?)$/;
const LONGEST = 60;

/** A typed amount in hundredths, so that no float is ever involved; null if it is not one. */
function hundredths(text: string): number | null {
  const thousands = THOUSANDS.exec(text);
  if (thousands) {
    const [, whole = '', beforeK, afterK] = thousands;
    return Number(whole + (beforeK ?? afterK ?? '').padEnd(3, '0')) * 100;
  }
  const match = GROUPED.exec(text) ?? PLAIN.exec(text);
  if (!match) return null;
  const [, whole = '', , fraction = ''] = match;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

export function readPrice(typed: string): Read<number> {
  const text = cleanCode(typed).toLowerCase();
  if (text === '') return { issue: 'required' };
  if (text.length > LONGEST) return { issue: 'not_a_price' };
  if (/(^|[^a-z])(h\.?t\b|hors tax|excl)/.test(text)) return { issue: 'price_excl_vat' };
  if (/[$£¥]|(^|[^a-z])(xpf|cfp|chf|usd|gbp|francs?)\b/.test(text)) return { issue: 'euros_only' };

  const amount = text
    .replace(/^prix ?:? ?/, '')
    .replace(/[ ,(]*(t\.?t\.?c\.?|[àa] (d[ée]battre|n[ée]gocier)|n[ée]gociable|ferme)\)?/g, '')
    .replace(/(\d) ?(?:€|euros?) ?(\d{2})$/, '$1,$2')
    .replace(/^(€|eur) ?| ?(€|euros?|eur|e)\.?$/g, '');
  const cents = hundredths(amount);
  return cents === null ? { issue: 'not_a_price' } : { value: cents };
}

/** A number in hundredths, with or without its unit after it. */
export function readHundredths(typed: string, unit: RegExp): Read<number> {
  const text = cleanCode(typed).toLowerCase();
  if (text === '') return { issue: 'required' };
  const value = hundredths(text.replace(unit, '').trim());
  return value === null ? { issue: 'not_a_number' } : { value };
}

export function readWhole(typed: string, unit: RegExp): Read<number> {
  const read = readHundredths(typed, unit);
  if ('issue' in read) return read;
  return read.value % 100 === 0 ? { value: read.value / 100 } : { issue: 'whole_number' };
}

/** A year, alone or at the end of the date of first registration. */
export function readYear(typed: string): Read<number> {
  const text = cleanCode(typed);
  if (text === '') return { issue: 'required' };
  const year = /^(?:\d{1,2}[/.\- ]){0,2}(\d{4})$|^\p{L}{3,9}\.? (\d{4})$/u.exec(text);
  return year ? { value: Number(year[1] ?? year[2]) } : { issue: 'four_digits' };
}
