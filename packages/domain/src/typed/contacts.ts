import { LIMITS } from '../limits';
import type { Read } from './issues';
import { cleanCode, cleanLine, upTo } from './text';

/** Overseas numbers are dialled from France with a 0, but have country codes of their own. */
const OVERSEAS: readonly (readonly [prefix: RegExp, countryCode: string])[] = [
  [/^(26[239]|69[23]|639(?!98))/, '262'],
  [/^(590|69[01])/, '590'],
  [/^(594|694)/, '594'],
  [/^(596|69[67])/, '596'],
];
const NINE_DIGIT_CODES = /^\+(33|262|590|594|596)0?(\d*)$/;

/** To the international form, "+33639981234". */
export function readPhone(typed: string): Read<string> {
  const text = cleanCode(typed).replace(/^t[ée]l(éphone)?\.? ?:?/i, '');
  if (text === '') return { issue: 'required' };
  const digits = text.replace(/\(0\)|[ .\-()/]/g, '').replace(/^00/, '+');

  const french = NINE_DIGIT_CODES.exec(digits);
  if (!french && /^\+[1-9]\d{7,14}$/.test(digits)) return { value: digits };

  const national = french?.[2] ?? digits.replace(/^0/, '');
  if (!/^[1-9]\d{8}$/.test(national)) return { issue: 'not_a_phone' };
  const overseas = OVERSEAS.find(([prefix]) => prefix.test(national))?.[1];
  return { value: `+${overseas ?? french?.[1] ?? '33'}${national}` };
}

const EMAIL = /^[\w'+%=&#$!-]+(\.[\w'+%=&#$!-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;
const LONGEST_EMAIL = 254;

export function readEmail(typed: string): Read<string> {
  const text = cleanCode(typed).toLowerCase().replace(/’/g, "'");
  if (text === '') return { issue: 'required' };
  if (text.length > LONGEST_EMAIL) return { issue: 'not_an_email' };
  const address = /<([^<>]*)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/, '');
  if (EMAIL.test(address)) return { value: address };
  return { issue: /[^\P{L}a-z]/u.test(address) ? 'accent_in_email' : 'not_an_email' };
}

export function readName(typed: string): Read<string> {
  const name = cleanLine(typed);
  if (name === '') return { issue: 'required' };
  return /\p{L}/u.test(name)
    ? upTo(name, LIMITS.name, 'name_too_long')
    : { issue: 'needs_a_letter' };
}

export function readPostcode(typed: string): Read<string> {
  const text = cleanCode(typed).replace(/^fr?-| /gi, '');
  if (text === '') return { issue: 'required' };
  // Four digits could be 01000 without its zero, or a Belgian or Swiss postcode.
  return /^(?!00)\d{5}$/.test(text) ? { value: text } : { issue: 'not_a_postcode' };
}
