import type { Place } from '@vigie/api';
import type { Point } from '@vigie/domain';
import { find as zonesAt } from 'geo-tz/all';
import { tables, type Commune } from './tables';

const FRENCH_ZONES = [
  'Europe/Paris',
  'America/Cayenne',
  'America/Guadeloupe',
  'America/Marigot',
  'America/Martinique',
  'America/Miquelon',
  'America/St_Barthelemy',
  'Indian/Mayotte',
  'Indian/Reunion',
  'Pacific/Gambier',
  'Pacific/Marquesas',
  'Pacific/Noumea',
  'Pacific/Tahiti',
  'Pacific/Wallis',
];

/** France is wherever one of its time zones applies. */
export function frenchZoneAt({ lat, lng }: Point): string | undefined {
  return zonesAt(lat, lng).find((zone) => FRENCH_ZONES.includes(zone));
}

function zoneOf(commune: Commune): string {
  if (commune.departmentCode.length === 2) return 'Europe/Paris';
  // Only the estimated centre of a Polynesian atoll can be too far out at sea to have a zone.
  return frenchZoneAt(commune) ?? 'Pacific/Tahiti';
}

export function placeOf(commune: Commune): Place {
  const { name, inseeCode, department, departmentCode, lat, lng } = commune;
  return {
    label: name,
    commune: tables().byCode.get(commune.cityCode ?? '')?.name ?? name,
    inseeCode,
    postcode: commune.postcodes[0] ?? '',
    department,
    departmentCode,
    street: null,
    lat,
    lng,
    timeZone: zoneOf(commune),
  };
}
