import type { Place } from '@vigie/api';
import { distanceKm, MINUTE_MS, type Point } from '@vigie/domain';
import { sql, type Selectable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Tables } from '../../infra/database/engine';
import { placeOf } from './place';
import { houseKey, readingsOf, similarity, streetWords } from './street-names';
import { tables } from './tables';

type Street = Selectable<Tables['streets']>;
type Named = Pick<Street, 'inseeCode' | 'postcode' | 'name'> & { words: string[] };

/** Below this, the street is one that we do not know, and the town is the better answer. */
const LIKELY = 0.72;
const MOST_STREETS = 5;
const NEAR_KM = 0.2;

/** An import is another process, so what it adds shows here within a minute. */
const caches = new WeakMap<Db, LRUCache<string, Named[]>>();

/** The streets of a commune, or of all the arrondissements of its city. */
async function streetsAround(db: Db, inseeCode: string): Promise<Named[]> {
  const cache =
    caches.get(db) ??
    new LRUCache<string, Named[]>({
      maxSize: 200_000,
      sizeCalculation: (streets) => streets.length + 1,
      ttl: MINUTE_MS,
      fetchMethod: async (city) => {
        const codes = tables().arrondissements.get(city) ?? [city];
        const rows = await db
          .selectFrom('streets')
          .select(['inseeCode', 'postcode', 'name'])
          .where('inseeCode', 'in', codes)
          .execute();
        return rows.map((row) => ({ ...row, words: streetWords(row.name) }));
      },
    });
  caches.set(db, cache);
  return (await cache.fetch(tables().byCode.get(inseeCode)?.cityCode ?? inseeCode)) ?? [];
}

function addressAt(street: Street, at: number, house: string | null): Place[] {
  const commune = tables().byCode.get(street.inseeCode);
  const [lat, lng] = [street.lats[at], street.lngs[at]];
  if (!commune || lat === undefined || lng === undefined) return [];
  // The official files number a place-name without houses 0 or 99999.
  const shown =
    house === null || /^(0|99999)$/.test(house) ? street.name : `${house} ${street.name}`;
  return [{ ...placeOf(commune), postcode: street.postcode, street: shown, lat, lng }];
}

/** The house itself, else the nearest number on its side of the road. Without a number, the middle one. */
function findHouse({ numbers }: Street, house: string | null): { at: number; miss: number } {
  const exact =
    house === null ? -1 : numbers.findIndex((number) => houseKey(number) === houseKey(house));
  if (exact >= 0) return { at: exact, miss: 0 };
  const values = numbers.map((number) => parseInt(number));
  const wanted =
    house === null ? (values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0) : parseInt(house);
  const gaps = values.map((value) => Math.abs(value - wanted) + 4 * Math.abs((value - wanted) % 2));
  const miss = Math.min(...gaps);
  return { at: gaps.indexOf(miss), miss: house === null ? 0 : miss + 1 };
}

/** The known addresses that the street typed with each of these towns could mean, best first. */
export async function findAddresses(db: Db, towns: readonly Place[]): Promise<Place[]> {
  const likely = new Map<Named, { house: string | null; score: number }>();
  for (const [rank, town] of towns.entries()) {
    if (town.street === null) continue;
    const readings = readingsOf(town.street);
    for (const street of await streetsAround(db, town.inseeCode)) {
      for (const { house, words } of readings) {
        const alike = similarity(words, street.words);
        const score = alike + (street.inseeCode === town.inseeCode ? 0.02 : 0) - rank / 1000;
        if (alike >= LIKELY && score > (likely.get(street)?.score ?? 0))
          likely.set(street, { house, score });
      }
    }
  }

  // A long street has a row in each arrondissement that it crosses, and only one has the house.
  const best = [...likely].sort(([, a], [, b]) => b.score - a.score).slice(0, 2 * MOST_STREETS);
  const found = await Promise.all(
    best.map(async ([{ words, ...key }, { house, score }]) => {
      const street = await db
        .selectFrom('streets')
        .selectAll()
        .where((eb) => eb.and(key))
        .executeTakeFirst();
      if (!street) return [];
      const { at, miss } = findHouse(street, house);
      const penalty = miss === 0 ? 0 : 0.03 + Math.min(miss, 200) / 10_000;
      return addressAt(street, at, house).map((place) => ({ place, score: score - penalty }));
    }),
  );
  return found
    .flat()
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_STREETS)
    .map(({ place }) => place);
}

export async function nearestAddress(db: Db, pin: Point): Promise<Place | undefined> {
  // Wider than `NEAR_KM` at every French latitude.
  const reach = 0.003;
  const around = sql`box(point(${pin.lng - reach}, ${pin.lat - reach}), point(${pin.lng + reach}, ${pin.lat + reach}))`;
  const streets = await db
    .selectFrom('streets')
    .selectAll()
    .where(sql<boolean>`bounds && ${around}`)
    .execute();

  let nearest: Place | undefined;
  let least = NEAR_KM;
  for (const street of streets) {
    for (const [at, number] of street.numbers.entries()) {
      const away = distanceKm(pin, { lat: street.lats[at] ?? 0, lng: street.lngs[at] ?? 0 });
      if (away < least) [least, [nearest]] = [away, addressAt(street, at, number)];
    }
  }
  return nearest;
}
