import { describe, expect, it } from 'vitest';
import { allCommunes, communeOf, placeAt, searchTowns } from '.';

describe('searching for a place', () => {
  it.each([
    ['le h', { label: 'Le Havre' }],
    ['06000 Nice', { label: 'Nice', postcode: '06000' }],
    ['20000 Ajaccio', { departmentCode: '2A' }],
    ['st benoit sur seine', { label: 'Saint-Benoît-sur-Seine' }],
    ['Lomme', { label: 'Lomme (Lille)', inseeCode: '59350' }],
    ['lyon 3eme', { label: 'Lyon 3e', commune: 'Lyon' }],
    ['Saint-Denis, Réunion', { timeZone: 'Indian/Reunion' }],
    ['Nuku Hiva', { timeZone: 'Pacific/Marquesas' }],
    ['Bordeuax', { label: 'Bordeaux' }],
    ['Bruges', { department: 'Gironde' }],
    ['76 610', { label: 'Le Havre', postcode: '76610', street: null }],
    ['12 bis rue d’Étretat, Le Havre', { label: 'Le Havre', street: '12 bis rue d’Étretat' }],
    ['Le Havre, 12 rue de Paris', { label: 'Le Havre', street: '12 rue de Paris' }],
    ['avenue de Genève à Annecy', { label: 'Annecy', street: 'avenue de Genève' }],
    ['rue qui n’existe pas Rouen', { label: 'Rouen' }],
  ])('reads %j', (typed, place) => {
    expect(searchTowns(typed).places[0]).toMatchObject(place);
  });

  it.each([
    'Brussels',
    '7000 Mons',
    'Genève',
    'Hauptstraße 5, Kehl',
    'Place du Marché, Namur, Belgique',
  ])('knows that %j is abroad', (typed) =>
    expect(searchTowns(typed)).toMatchObject({ places: [], abroad: true }),
  );

  it.each(['', 'qqqxz', '12 rue Victor Hugo'])(
    'finds nothing for %j, without calling it abroad',
    (typed) => {
      expect(searchTowns(typed)).toMatchObject({ places: [], abroad: false });
    },
  );

  it('never takes a commune’s own name for somewhere abroad', () => {
    const communes = allCommunes();
    expect(communes.length).toBeGreaterThan(34_000);
    expect(communes.filter(({ name }) => searchTowns(name).abroad)).toEqual([]);
  });
});

describe('a pin', () => {
  it('gets the nearest commune and keeps its own point', () => {
    expect(placeAt({ lat: 16.24, lng: -61.533 })).toMatchObject({
      commune: 'Pointe-à-Pitre',
      timeZone: 'America/Guadeloupe',
      lat: 16.24,
    });
  });

  it('is refused in Monaco', () => {
    expect(() => placeAt({ lat: 43.7384, lng: 7.4246 })).toThrow('france_only');
  });

  it('outweighs the name of a commune that is far from it', () => {
    expect(communeOf({ inseeCode: '75056', lat: 49.4936, lng: 0.108 }).label).toBe('Le Havre');
  });
});

it('finds a commune by the second half of its double name', () => {
  expect(searchTowns('Seythenex').places[0].inseeCode).toBe('74123');
});
