import type { Read } from './issues';
import { cleanCode } from './text';

function compact(typed: string): string {
  return cleanCode(typed).toUpperCase().replace(/[ .-]/g, '');
}

function passesLuhn(digits: string): boolean {
  const weighted = Array.from(digits, Number)
    .reverse()
    .map((digit, place) => (place % 2 === 0 ? digit : digit * 2 - (digit > 4 ? 9 : 0)));
  return sum(weighted) % 10 === 0;
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** La Poste has more branches than Luhn has numbers for, so they follow a rule of their own. */
function isPostOffice(siret: string): boolean {
  return siret.startsWith('356000000') && sum(Array.from(siret, Number)) % 5 === 0;
}

export function readSiret(typed: string): Read<string> {
  const text = compact(typed).replace(/^(N[°O])?SIRE[TN]:?/, '');
  if (text === '') return { issue: 'required' };
  if (/^FR\w{2}\d{9}$/.test(text)) return { issue: 'vat_number_not_siret' };
  if (/^\d{9}$/.test(text)) return { issue: 'siren_not_siret' };
  if (!/^(?!0{9})\d{14}$/.test(text)) return { issue: 'not_a_siret' };
  const valid = passesLuhn(text.slice(0, 9)) && (passesLuhn(text) || isPostOffice(text));
  return valid ? { value: text } : { issue: 'bad_check_digit' };
}

const PLATE = /^([A-Z]{2})(\d{3})([A-Z]{2})$/;
const PLATE_BEFORE_2009 = /^(\d{1,4})([A-Z]{1,3})(\d{2}|2[AB]|97\d)$/;

export function readPlate(typed: string): Read<string> {
  const text = compact(typed);
  if (text === '') return { issue: 'required' };
  if (PLATE_BEFORE_2009.test(text)) return { value: text.replace(PLATE_BEFORE_2009, '$1 $2 $3') };
  if (!PLATE.test(text)) return { issue: 'not_a_plate' };
  return /[IOU]/.test(text)
    ? { issue: 'letter_i_o_u' }
    : { value: text.replace(PLATE, '$1-$2-$3') };
}

/** European makers need not use the check digit, so it is never tested. */
export function readVin(typed: string): Read<string> {
  const text = compact(typed);
  if (text === '') return { issue: 'required' };
  if (!/^[A-Z\d]{17}$/.test(text)) return { issue: 'seventeen_characters' };
  return /[IOQ]/.test(text) ? { issue: 'letter_i_o_q' } : { value: text };
}
