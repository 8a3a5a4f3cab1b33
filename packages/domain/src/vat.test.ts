import { expect, it } from 'vitest';
import { vatIncluded, vatNumberOf, vatRateBp } from './vat';

it.each([
  ['76351', true, 2000],
  ['2A004', true, 2000],
  ['97101', true, 850],
  ['97209', true, 850],
  ['97411', true, 850],
  ['97302', true, 0],
  ['97611', true, 0],
  ['97801', true, 0],
  ['98818', true, 0],
  ['76351', false, 0],
])('a specialist in commune %s, liable: %s, charges VAT at %i bp', (inseeCode, liable, rate) => {
  expect(vatRateBp({ inseeCode, liable })).toBe(rate);
});

it.each([
  [80_00, 2000, 13_33],
  [80_00, 850, 6_27],
  [3, 2000, 1],
  [80_00, 0, 0],
])('a total of %i at %i bp holds %i of VAT', (total, rate, vat) => {
  expect(vatIncluded(total, rate)).toBe(vat);
});

it('works a VAT number out from a SIRET', () => {
  expect(vatNumberOf('35600000000048')).toBe('FR39356000000');
});
