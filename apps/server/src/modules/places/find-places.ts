import type { Place } from '@vigie/api';
import type { Point } from '@vigie/domain';
import type { Db } from '../../infra/database/engine';
import { placeAt } from './locate';
import { searchTowns, SUGGESTIONS } from './search-places';
import { findAddresses, nearestAddress } from './streets';

/** Known addresses first, then the towns with the street as it was typed. */
export async function findPlaces(
  db: Db,
  typed: string,
): Promise<{ places: Place[]; abroad: boolean }> {
  const { places, abroad, likeliest } = searchTowns(typed);
  // Only in the towns that fit best: an unknown street is never found in another town.
  const addresses = await findAddresses(db, places.slice(0, likeliest));
  return { places: [...addresses, ...places].slice(0, SUGGESTIONS), abroad };
}

export async function findPlaceAt(db: Db, { lat, lng }: Point): Promise<Place> {
  const town = placeAt({ lat, lng });
  return { ...((await nearestAddress(db, { lat, lng })) ?? town), lat, lng };
}
