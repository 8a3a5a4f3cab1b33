import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { listReviews } from './list-reviews';
import { flagReview, leaveReview, replyToReview } from './write-reviews';

export const reviews: Module = {
  routes: [
    route(contract.listReviews, listReviews),
    route(contract.leaveReview, leaveReview),
    route(contract.replyToReview, replyToReview),
    route(contract.flagReview, flagReview),
  ],
};
