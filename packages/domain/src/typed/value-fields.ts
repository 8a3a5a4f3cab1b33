import * as v from 'valibot';
import { LIMITS } from '../limits';
import { readEmail, readName, readPhone, readPostcode } from './contacts';
import { readPlate, readSiret, readVin } from './identifiers';
import { reading, type FieldIssue, type Read } from './issues';
import { readLink } from './link';
import { cleanLine, cleanText, upTo, visibleLength } from './text';

/** The domain has no clock: `yearUpTo` narrows this to next year. */
const YEARS = { min: 1900, max: 2060 };
const MILEAGE = { min: 0, max: 2_000_000 };
const PRICE = { min: 1, max: LIMITS.askingCents.max };

function text<Value>(read: (typed: string) => Read<Value>): v.GenericSchema<string, Value> {
  return v.pipe(v.string('required'), reading(read));
}

function between(
  { min, max }: { min: number; max: number },
  tooLow: FieldIssue,
  tooHigh: FieldIssue,
): v.GenericSchema<number> {
  return v.pipe(
    v.number('not_a_number'),
    v.integer('whole_number'),
    v.minValue(min, tooLow),
    v.maxValue(max, tooHigh),
  );
}

function readLine(typed: string): Read<string> {
  const line = cleanLine(typed);
  return line === '' ? { issue: 'required' } : upTo(line, LIMITS.addressLine, 'line_too_long');
}

function readSummary(typed: string): Read<string> {
  if (visibleLength(typed) < LIMITS.summary.min) return { issue: 'summary_too_short' };
  return upTo(cleanText(typed), LIMITS.summary.max, 'summary_too_long');
}

/** Kept exactly as typed, spaces included. */
function readPassword(typed: string): Read<string> {
  const { length } = Array.from(typed);
  if (length < LIMITS.password.min) return { issue: 'password_too_short' };
  return length > LIMITS.password.max ? { issue: 'password_too_long' } : { value: typed };
}

/** Values as they travel in JSON. Reading one of them again leaves it as it is. */
export const valueFields = {
  askingCents: between(LIMITS.askingCents, 'asking_too_low', 'asking_too_high'),
  negotiatedCents: between(PRICE, 'price_too_low', 'above_asking'),
  rateBp: between(LIMITS.rateBp, 'rate_too_low', 'rate_too_high'),
  radiusKm: between(LIMITS.radiusKm, 'radius_too_low', 'radius_too_high'),
  year: between(YEARS, 'year_too_low', 'year_too_high'),
  mileage: between(MILEAGE, 'not_a_number', 'mileage_too_high'),
  experienceYears: between(LIMITS.experienceYears, 'not_a_number', 'experience_too_high'),
  phone: text(readPhone),
  siret: text(readSiret),
  plate: text(readPlate),
  vin: text(readVin),
  email: text(readEmail),
  name: text(readName),
  postcode: text(readPostcode),
  listingUrl: text(readLink),
  password: text(readPassword),
  line: text(readLine),
  summary: text(readSummary),
  note: text((typed) => upTo(cleanText(typed), LIMITS.note, 'note_too_long')),
};
