import { LIMITS } from '@vigie/domain';
import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { point } from './primitives';

export const InseeCode = v.pipe(v.string(), v.regex(/^\d[\dAB]\d{3}$/));

export const Place = v.object({
  /** "Le Havre", "Paris 9e", "Lomme (Lille)". */
  label: v.string(),
  commune: v.string(),
  inseeCode: v.string(),
  postcode: v.string(),
  department: v.string(),
  departmentCode: v.string(),
  street: v.nullable(v.string()),
  ...point,
  timeZone: v.string(),
});
export type Place = v.InferOutput<typeof Place>;

export const places = {
  searchPlaces: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'Suggest places in France for a town, a postcode or an address, best first',
    access: 'public',
    input: v.object({ q: v.pipe(v.string(), v.maxLength(LIMITS.addressLine, 'line_too_long')) }),
    output: v.object({ places: v.array(Place), abroad: v.boolean() }),
  }),
  getPlaceAt: endpoint({
    method: 'GET',
    path: '/places/at',
    summary: 'Name the place under a map pin, if it is in France',
    access: 'public',
    input: v.object(point),
    output: Place,
  }),
};
