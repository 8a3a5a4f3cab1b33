import { distance } from '@turf/distance';
import { keyOf, wordsOf } from '../../apps/server/src/modules/places/words';
import {
  cities,
  geoNames,
  official,
  postalPoints,
  type OfficialCommune,
  type Point,
} from './sources';

/** GeoNames files overseas France under country codes of its own. */
export const OVERSEAS: Record<string, string> = {
  971: 'GP',
  972: 'MQ',
  973: 'GF',
  974: 'RE',
  975: 'PM',
  976: 'YT',
  977: 'BL',
  978: 'MF',
  984: 'TF',
  986: 'WF',
  987: 'PF',
  988: 'NC',
};
const FARTHEST_AGREEMENT_KM = 8;

const key = (name: string): string => keyOf(wordsOf(name));

function groupBy<Item>(items: readonly Item[], by: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (groups.has(by(item))) groups.get(by(item))?.push(item);
    else groups.set(by(item), [item]);
  }
  return groups;
}

const largestFirst = geoNames.toSorted((a, b) => b.population - a.population);
const geoByCode = groupBy(largestFirst, (place) => place.inseeCode);
const geoByCountry = groupBy(largestFirst, (place) => place.country);
/** In the Pacific the postal file gives a name and no code. */
const postalByCode = groupBy(
  postalPoints,
  (row) =>
    row.insee_code ??
    official.find((c) => c.departement === row.department_code && key(c.nom) === key(row.name))
      ?.code ??
    '',
);

function fromGeoNames(commune: OfficialCommune): Point | undefined {
  const country = OVERSEAS[commune.departement] ?? 'FR';
  const named = ({ name }: { name: string }): boolean => key(name) === key(commune.nom);
  if (commune.type === 'arrondissement-municipal') {
    const [town, number = ''] = commune.nom.split(' ');
    const prefix = `${town ?? ''} ${String(parseInt(number)).padStart(2, '0')}`;
    const city = cities.find((c) => c.country === 'FR' && c.name.startsWith(prefix));
    return city && { lat: Number(city.lat), lng: Number(city.lng) };
  }
  const coded = (geoByCode.get(commune.code) ?? []).filter((place) => place.country === country);
  const overseas = country === 'FR' ? [] : (geoByCountry.get(country) ?? []);
  // Saint-Barthélemy is one commune, and GeoNames knows only its town, Gustavia.
  const isWholeTerritory = ['BL', 'MF'].includes(country);
  return coded.find(named) ?? overseas.find(named) ?? (isWholeTerritory ? overseas : coded)[0];
}

/** A commune with several postcodes has several points, which are not all inside it. */
function fromPostalFile(code: string, onlyIfSingle: boolean): Point | undefined {
  const [row, ...others] = postalByCode.get(code) ?? [];
  return row && !(onlyIfSingle && others.length > 0)
    ? { lat: row.gps_lat, lng: row.gps_lng }
    : undefined;
}

function knownCentre(commune: OfficialCommune): Point | undefined {
  const geo = fromGeoNames(commune);
  const postal = fromPostalFile(commune.code, true);
  // Overseas communes are vast, and their town is rarely near their middle.
  if (!geo || !postal || commune.departement in OVERSEAS) return geo ?? postal;
  const apart = distance([geo.lng, geo.lat], [postal.lng, postal.lat]);
  return apart > FARTHEST_AGREEMENT_KM ? postal : geo;
}

export const communes = official.filter(
  ({ type, population }) =>
    (type === 'commune-actuelle' || type === 'arrondissement-municipal') &&
    population !== undefined,
);
const known = new Map(communes.map((commune) => [commune, knownCentre(commune)]));

export function centreOf(commune: OfficialCommune): Point & { estimated: boolean } {
  const centre = known.get(commune);
  if (centre) return { ...centre, estimated: false };

  const among = (near: (other: OfficialCommune) => boolean): Point[] =>
    communes.filter(near).flatMap((other) => known.get(other) ?? []);
  const neighbours = [
    [commune.code, ...(commune.anciensCodes ?? [])].flatMap(
      (code) => fromPostalFile(code, false) ?? [],
    ),
    among((other) => other.codesPostaux?.[0] === commune.codesPostaux?.[0]),
    among(
      (other) =>
        other.departement === commune.departement &&
        other.arrondissement === commune.arrondissement,
    ),
  ].find((points) => points.length > 0);
  if (!neighbours) throw new Error(`Nothing places ${commune.nom}`);

  const mean = (axis: keyof Point): number =>
    neighbours.reduce((sum, point) => sum + point[axis], 0) / neighbours.length;
  return { lat: mean('lat'), lng: mean('lng'), estimated: true };
}
