import * as v from 'valibot';
import { reading, type Read } from './issues';
import { readHundredths, readPrice, readWhole, readYear } from './numbers';
import { cleanText } from './text';
import { valueFields } from './value-fields';

type Field<Value> = v.GenericSchema<string, Value>;

function numeric(
  read: (typed: string) => Read<number>,
  value: v.GenericSchema<number>,
): Field<number> {
  return v.pipe(v.string('required'), reading(read), value);
}

/** Blank is null; anything else must pass. */
export function optionalField<Value>(field: Field<Value>): Field<Value | null> {
  return v.pipe(
    v.string('required'),
    v.transform((typed) => (cleanText(typed) === '' ? null : typed)),
    v.nullable(field),
  );
}

/** Null in the form until one is picked, and never null in the result. */
export function chosen<Value>(
  schema: v.GenericSchema<Value>,
): v.GenericSchema<Value | null, Value> {
  return v.nonNullable(v.nullable(schema), 'required');
}

const readKilometres = (typed: string): Read<number> =>
  readWhole(typed, /(kms?|kilom[eè]t(re|er)s?)\.?$/);

const { askingCents, negotiatedCents, rateBp, ...sameWhenTyped } = valueFields;

/** From text as people type or paste it to the value that the API takes. */
export const typedFields = {
  ...sameWhenTyped,
  askingPrice: numeric(readPrice, askingCents),
  negotiatedPrice: numeric(readPrice, negotiatedCents),
  commissionRate: numeric((typed) => readHundredths(typed, /(%|pour ?cent)$/), rateBp),
  radiusKm: numeric(readKilometres, valueFields.radiusKm),
  mileage: numeric(readKilometres, valueFields.mileage),
  experienceYears: numeric(
    (typed) => readWhole(typed, /(ans?|années?|years?)$/),
    valueFields.experienceYears,
  ),
  year: numeric(readYear, valueFields.year),
  listingUrl: optionalField(valueFields.listingUrl),
};

export function negotiatedPriceUpTo(asking: number): Field<number> {
  return v.pipe(typedFields.negotiatedPrice, v.maxValue(asking, 'above_asking'));
}

/** A model year may run one ahead of the calendar. */
export function latestModelYear(now: Date): number {
  return now.getUTCFullYear() + 1;
}

export function yearUpTo(now: Date): Field<number> {
  return v.pipe(typedFields.year, v.maxValue(latestModelYear(now), 'year_too_high'));
}
