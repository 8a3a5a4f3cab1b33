import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { listReviews } from './list-reviews';

export const reviews: Module = { routes: [route(contract.listReviews, listReviews)] };
