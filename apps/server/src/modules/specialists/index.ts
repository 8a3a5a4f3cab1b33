import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getSpecialist, listSlots } from './get-specialist';
import { getOwnProfile, updateOwnProfile } from './own-profile';
import { searchSpecialists } from './search-specialists';

export { getOwnProfile, listSlots };
export { freeSlot, holdSlot } from './hold-slot';

export const specialists: Module = {
  routes: [
    route(contract.searchSpecialists, searchSpecialists),
    route(contract.getSpecialist, getSpecialist),
    route(contract.listSlots, listSlots),
    route(contract.getOwnProfile, getOwnProfile),
    route(contract.updateOwnProfile, updateOwnProfile),
  ],
};
