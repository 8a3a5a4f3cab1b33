import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { chargeFee } from './charge-fee';
import { completePaymentAction } from './complete-action';
import { confirmPrice, payFee } from './confirm-price';
import { pollProvider } from './pursue';
import { reconcile } from './reconcile';
import { sendRefund } from './refunds';
import { sendTransfer } from './transfers';

export { pursue } from './pursue';
export { refund } from './refunds';
export { confirmPrice };

export const payments: Module = {
  routes: [
    route(contract.confirmPrice, confirmPrice),
    route(contract.payFee, payFee),
    route(contract.completePaymentAction, completePaymentAction),
  ],
  jobs: [chargeFee, sendTransfer, sendRefund, pollProvider, reconcile],
};
