import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { fileClaim, listClaims, replyToClaim } from './claims';

export { decideClaim } from './decide-claim';
export { fileClaim };

export const guarantees: Module = {
  routes: [
    route(contract.listClaims, listClaims),
    route(contract.fileClaim, fileClaim),
    route(contract.replyToClaim, replyToClaim),
  ],
};
