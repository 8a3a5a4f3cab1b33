import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getSpecialist, listSlots } from './get-specialist';
import { getOwnProfile, setAvailable, setDayException } from './own-profile';
import { saveOwnProfile } from './save-own-profile';
import { searchSpecialists } from './search-specialists';

export { holdSlot } from './hold-slot';
export { covers, distanceTo } from './listed';
export { requireOwnProfile } from './own-profile';
export { freeSlot, lockAgenda, readAgenda, requireFree, slotsOf, takeSlot } from './slots';
export { listSlots };

export const specialists: Module = {
  routes: [
    route(contract.searchSpecialists, searchSpecialists),
    route(contract.getSpecialist, getSpecialist),
    route(contract.listSlots, listSlots),
    route(contract.getOwnProfile, getOwnProfile),
    route(contract.saveOwnProfile, saveOwnProfile),
    route(contract.setAvailable, setAvailable),
    route(contract.setDayException, setDayException),
  ],
};
