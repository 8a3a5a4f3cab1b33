import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { listNotifications, markNotificationsRead } from './inbox';

export { notify } from './notify';

export const notifications: Module = {
  routes: [
    route(contract.listNotifications, listNotifications),
    route(contract.markNotificationsRead, markNotificationsRead),
  ],
};
