import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { findPlaceAt, findPlaces } from './find-places';
import { tables } from './tables';

export { readAddressFile, type Address } from './address-file';
export { importAddresses } from './import-addresses';
export { allCommunes, communeByCode, communeOf, placeAt } from './locate';
export { searchTowns } from './search-places';
export { findPlaces };

export const places: Module = {
  routes: [
    route(contract.searchPlaces, ({ db }, _caller, { q }) => findPlaces(db, q)),
    route(contract.getPlaceAt, ({ db }, _caller, point) => findPlaceAt(db, point)),
  ],
  warmUp: tables,
};
