import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { negotiatedPriceUpTo, typedFields, valueFields, yearUpTo } from '.';

function read(schema, typed) {
  const result = v.safeParse(schema, typed);
  return result.success ? result.output : { refused: result.issues[0].message };
}

describe('typed input', () => {
  it.each([
    ['askingPrice', '12\u202f490\u00a0€', 12_490_00],
    ['askingPrice', '12.490,9', 12_490_90],
    ['askingPrice', '１２４９０', 12_490_00],
    ['askingPrice', 'Prix : 7 300 euros (à négocier)', 7300_00],
    ['askingPrice', '7 300 € 20', 7300_20],
    ['askingPrice', '12k250', 12_250_00],
    ['askingPrice', "12'490", 12_490_00],
    ['commissionRate', '7,5%', 750],
    ['radiusKm', '45km', 45],
    ['mileage', '88.000 kms', 88_000],
    ['mileage', '120k', 120_000],
    ['year', '14/06/2016', 2016],
    ['year', 'févr. 2016', 2016],
    ['phone', 'Tél. : 02 61 91 00 07', '+33261910007'],
    ['phone', '0692 00 00 07', '+262692000007'],
    ['phone', '+33 690 00 00 07', '+590690000007'],
    ['phone', '+44 7700 900007', '+447700900007'],
    ['siret', '356 000 000 00010', '35600000000010'],
    ['plate', '12 ab 2a', '12 AB 2A'],
    ['email', 'mailto:O’Neil@Example.org', "o'neil@example.org"],
    ['name', 'Zoe\u0308\u0000', 'Zoë'],
    ['postcode', '06 000', '06000'],
    ['listingUrl', 'Lien:HTTPS://Example.org/A?fbclid=1&id=2#x !', 'https://example.org/A?id=2#x'],
    ['note', ' un\r\ndeux \ud83d', 'un\ndeux'],
    ['password', '  dix lettres ', '  dix lettres '],
  ])('%s reads %j', (field, typed, value) => {
    expect(read(typedFields[field], typed)).toBe(value);
  });

  it.each([
    ['askingPrice', '8000HT', 'price_excl_vat'],
    ['askingPrice', '£8,000', 'euros_only'],
    ['askingPrice', '8.000.50', 'not_a_price'],
    ['askingPrice', '8,50', 'asking_too_low'],
    ['commissionRate', '0.15', 'rate_too_low'],
    ['mileage', '88,5', 'whole_number'],
    ['phone', '+33 2 61 91 00', 'not_a_phone'],
    ['postcode', '1000', 'not_a_postcode'],
    ['listingUrl', 'javascript:alert(1)', 'no_link'],
    ['listingUrl', 'https://example.org@example.net/', 'web_links_only'],
    ['summary', '👨‍👩‍👧'.repeat(29), 'summary_too_short'],
    ['note', 'x'.repeat(2001), 'note_too_long'],
    ['note', `x${'\u0301'.repeat(50_000)}`, 'note_too_long'],
  ])('%s refuses case %#, naming the cause', (field, typed, refused) => {
    expect(read(typedFields[field], typed)).toEqual({ refused });
  });

  it('bounds a negotiated price by the asking price, and a year by the next one', () => {
    expect(read(negotiatedPriceUpTo(8000_00), '8000')).toBe(8000_00);
    expect(read(negotiatedPriceUpTo(8000_00), '8000,01')).toEqual({ refused: 'above_asking' });
    expect(read(yearUpTo(new Date('2027-06-01')), '2028')).toBe(2028);
    expect(read(yearUpTo(new Date('2027-06-01')), '2029')).toEqual({ refused: 'year_too_high' });
  });

  it('reads back any price as French, English or German software writes it', () => {
    const locales = fc.constantFrom('fr-FR', 'en-IE', 'de-DE');
    const property = fc.property(fc.integer({ min: 1, max: 500_000_00 }), locales, (cents, tag) => {
      const written = (cents / 100).toLocaleString(tag, { style: 'currency', currency: 'EUR' });
      return read(typedFields.negotiatedPrice, written) === cents;
    });
    fc.assert(property, { seed: 3, numRuns: 1000 });
  });

  it('gives text that the server reads as the same text', () => {
    const fields = fc.constantFrom('name', 'line', 'note');
    const property = fc.property(fields, fc.string({ unit: 'binary' }), (field, typed) => {
      const once = read(valueFields[field], typed);
      return typeof once !== 'string' || read(valueFields[field], once) === once;
    });
    fc.assert(property, { seed: 4, numRuns: 2000 });
  });
});
