import { ApiError } from '@vigie/api';
import fc from 'fast-check';
import { allCommunes, placeAt, searchTowns } from '../../apps/server/src/modules/places';
import { rowsOf } from './rows';
import { score, type Score } from './score-sheet';

type PlaceRow = Record<'query' | 'insee' | 'parent_insee' | 'name' | 'expect', string>;
type BorderRow = Record<'name' | 'lat' | 'lng' | 'in_france', string>;

function foundWithin(count: number): (row: PlaceRow) => string | null {
  return ({ query, insee, parent_insee, name }) => {
    const { places } = searchTowns(query);
    const codes = places.slice(0, count).map(({ inseeCode }) => inseeCode);
    if (codes.includes(insee) || codes.includes(parent_insee)) return null;
    return `${query}: ${places[0]?.label ?? 'nothing'}, not ${name}`;
  };
}

function isInFrance({ lat, lng }: BorderRow): boolean {
  try {
    return Boolean(placeAt({ lat: Number(lat), lng: Number(lng) }));
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Long names with one letter dropped or two swapped, drawn from all communes with a fixed seed. */
function mistypedNames(): PlaceRow[] {
  const long = allCommunes().filter(({ name }) => name.replace(/\P{L}/gu, '').length >= 8);
  const slips = fc.tuple(fc.nat(long.length - 1), fc.nat(1000), fc.boolean());
  return fc.sample(fc.noBias(slips), { seed: 1, numRuns: 2000 }).flatMap(([index, place, drop]) => {
    const { name, inseeCode } = long[index] ?? { name: '', inseeCode: '' };
    const pairs = [...name.matchAll(/\p{L}(?=\p{L})/gu)];
    const at = pairs[place % pairs.length]?.index ?? 0;
    const query =
      name.slice(0, at) + name.charAt(at + 1) + (drop ? '' : name.charAt(at)) + name.slice(at + 2);
    return { query, insee: inseeCode, parent_insee: '', name, expect: 'listed' };
  });
}

export function scorePlaces(folder: string): Score[] {
  const rows = rowsOf<PlaceRow>(folder, 'place-queries.csv');
  const french = rows.filter(({ insee }) => insee !== 'ABROAD');
  const abroad = rows.filter(({ insee }) => insee === 'ABROAD');
  const expecting = (what: string): PlaceRow[] => french.filter(({ expect }) => expect === what);

  return [
    score('Right commune first', 0.995, expecting('first'), foundWithin(1)),
    score('Right commune listed', 0.98, expecting('listed'), foundWithin(10)),
    score('Abroad recognised', 0.975, abroad, ({ query }) =>
      searchTowns(query).abroad ? null : query,
    ),
    score('France not refused', 1, french, ({ query }) =>
      searchTowns(query).abroad ? query : null,
    ),
    score('Border pins', 1, rowsOf<BorderRow>(folder, 'border-points.csv'), (row) =>
      String(isInFrance(row)) === row.in_france ? null : row.name,
    ),
    score('Mistyped names listed', 0.97, mistypedNames(), foundWithin(10)),
  ];
}
