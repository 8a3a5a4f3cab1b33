import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getCard, removeCard, saveCard } from './cards';

export { requireCard, saveCard } from './cards';

export const cards: Module = {
  routes: [
    route(contract.getCard, getCard),
    route(contract.saveCard, saveCard),
    route(contract.removeCard, removeCard),
  ],
};
