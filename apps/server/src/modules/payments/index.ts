import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { chargeFee } from './charge-fee';
import { confirmPrice, payFee } from './confirm-price';
import { transferShare } from './transfer-share';

export { confirmPrice };

export const payments: Module = {
  routes: [route(contract.confirmPrice, confirmPrice), route(contract.payFee, payFee)],
  jobs: [chargeFee, transferShare],
};
