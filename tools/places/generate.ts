import { writeFileSync } from 'node:fs';
import { keyOf, wordsOf } from '../../apps/server/src/modules/places/words';
import { centreOf, communes, OVERSEAS } from './centres';
import { departments, geoNames, official, type GeoName } from './sources';

/** The smallest town that is worth recognising, by country. Elsewhere, only large cities are. */
const SMALLEST_ABROAD: Record<string, number> = {
  MC: 0,
  SX: 0,
  AD: 0,
  JE: 0,
  GG: 0,
  LU: 1000,
  BE: 3000,
  CH: 3000,
  DE: 10_000,
  IT: 10_000,
  ES: 10_000,
  NL: 10_000,
  AT: 20_000,
  PT: 20_000,
  GB: 50_000,
};
const LARGE_CITY = 400_000;
/** In degrees. This close to a French commune, even a village is worth recognising. */
const NEXT_DOOR = 0.06;

function write(name: string, rows: readonly (readonly (string | number)[])[]): void {
  const file = new URL(`../../apps/server/src/modules/places/data/${name}.tsv`, import.meta.url);
  writeFileSync(file, rows.map((row) => `${row.join('\t').trimEnd()}\n`).join(''));
  console.log(`${name}: ${rows.length} rows`);
}

const absorbed = official.filter(({ chefLieu }) => chefLieu !== undefined);

write(
  'departments',
  departments.map(({ code, nom }) => [code, nom]),
);

write(
  'communes',
  communes.map((commune) => {
    const { lat, lng, estimated } = centreOf(commune);
    const formerNames = absorbed
      .filter(({ chefLieu, nom }) => chefLieu === commune.code && nom !== commune.nom)
      .map(({ nom }) => nom);
    return [
      commune.code,
      commune.nom.replace(' Arrondissement', ''),
      commune.codesPostaux?.join(' ') ?? '',
      commune.population ?? 0,
      lat.toFixed(4),
      lng.toFixed(4),
      estimated ? 'estimated' : '',
      commune.commune ?? '',
      formerNames.join('|'),
    ];
  }),
);

/** Other languages' names, in our alphabet, for places that have them: Anvers, Vintimille. */
function namesAbroad({ name, alternateNames, population, country }: GeoName): string[] {
  const translated = population >= (country in SMALLEST_ABROAD ? 20_000 : 1_000_000);
  const others = alternateNames.filter((other) =>
    /^\p{Lu}[a-zà-ÿ][a-zA-Zà-ÿ' -]{2,}$/u.test(other),
  );
  return [name, ...(translated ? others : [])];
}

const french = ['FR', ...Object.values(OVERSEAS)];
const cell = (lat: number, lng: number): string =>
  `${Math.round(lat / NEXT_DOOR)} ${Math.round(lng / NEXT_DOOR)}`;
const frenchCells = new Set(communes.map(centreOf).map(({ lat, lng }) => cell(lat, lng)));
const STEPS = [-NEXT_DOOR, 0, NEXT_DOOR];
const isNextDoor = ({ lat, lng }: GeoName): boolean =>
  STEPS.some((north) => STEPS.some((east) => frenchCells.has(cell(lat + north, lng + east))));

const abroad = new Map<string, number>();
for (const place of geoNames) {
  if (french.includes(place.country)) continue;
  const isLarge = place.population >= (SMALLEST_ABROAD[place.country] ?? LARGE_CITY);
  if (!isLarge && !(place.country in SMALLEST_ABROAD && isNextDoor(place))) continue;
  for (const key of namesAbroad(place).map((name) => keyOf(wordsOf(name)))) {
    if (/^[a-z]{3,}$/.test(key)) abroad.set(key, Math.max(abroad.get(key) ?? 0, place.population));
  }
}
write(
  'abroad',
  [...abroad].sort(([a], [b]) => (a < b ? -1 : 1)),
);
