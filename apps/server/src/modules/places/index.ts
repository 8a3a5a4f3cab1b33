import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { placeAt } from './locate';
import { searchPlaces } from './search-places';
import { tables } from './tables';

export { allCommunes, communeOf } from './locate';
export { placeAt, searchPlaces };

export const places: Module = {
  routes: [
    route(contract.searchPlaces, (_ctx, _caller, { q }) => searchPlaces(q)),
    route(contract.getPlaceAt, (_ctx, _caller, point) => placeAt(point)),
  ],
  warmUp: tables,
};
