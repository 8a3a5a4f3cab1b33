import type { Place } from '@vigie/api';
import { distanceKm, type Point } from '@vigie/domain';
import { refusal } from '../../infra/refusal';
import { frenchZoneAt, placeOf } from './place';
import { tables, type Commune } from './tables';

/** Past this from a commune's centre, a pin has been moved into another commune. */
const SAME_COMMUNE_KM = 15;

function nearestCommune(point: Point): Commune | undefined {
  // A flat map is close enough to compare neighbours, once longitude is scaled.
  const squeeze = Math.cos((point.lat * Math.PI) / 180);
  let nearest: Commune | undefined;
  let least = Infinity;
  for (const commune of tables().byCode.values()) {
    const gap = (commune.lat - point.lat) ** 2 + ((commune.lng - point.lng) * squeeze) ** 2;
    if (gap < least) [nearest, least] = [commune, gap];
  }
  return nearest;
}

function communeAt(point: Point, named?: Commune): Place {
  const timeZone = frenchZoneAt(point);
  const isNamed = named !== undefined && distanceKm(named, point) <= SAME_COMMUNE_KM;
  const commune = timeZone && (isNamed ? named : nearestCommune(point));
  if (!commune) throw refusal('france_only');
  return { ...placeOf(commune), timeZone };
}

export function placeAt({ lat, lng }: Point): Place {
  return { ...communeAt({ lat, lng }), lat, lng };
}

/** The commune of a location that a client sends back, with its centre and not the exact point. */
export function communeOf(location: Point & { inseeCode: string }): Place {
  const named = tables().byCode.get(location.inseeCode);
  const isCentre = named?.lat === location.lat && named.lng === location.lng;
  return isCentre ? placeOf(named) : communeAt(location, named);
}

export function allCommunes(): Commune[] {
  return [...tables().byCode.values()];
}

export function communeByCode(inseeCode: string): Place | undefined {
  const commune = tables().byCode.get(inseeCode);
  return commune && placeOf(commune);
}
