import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getEarnings, listPaidJobs } from './earnings';
import { exportAccounts } from './export-accounts';

export const earnings: Module = {
  routes: [
    route(contract.getEarnings, getEarnings),
    route(contract.listPaidJobs, listPaidJobs),
    route(contract.exportAccounts, exportAccounts),
  ],
};
