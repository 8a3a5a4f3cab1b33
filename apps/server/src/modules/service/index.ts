import { contract, type Service } from '@vigie/api';
import type { Context } from '../../infra/context';
import { route, type Module } from '../../infra/http/route';

export function getService({ settings, paymentProvider, clock }: Context): Service {
  return {
    trial: settings.trial,
    testPayments: paymentProvider.simulated,
    mapTiles: settings.mapTiles,
    now: clock.now().toISOString(),
  };
}

export const service: Module = { routes: [route(contract.getService, getService)] };
