import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { plainMove } from '../bookings';
import { getReport } from './get-report';
import { listAnswers, saveAnswers } from './save-answers';
import { submitReport } from './submit-report';

export { saveAnswers, submitReport };

export const inspections: Module = {
  routes: [
    route(contract.startInspection, plainMove('start', 'specialist')),
    route(contract.listAnswers, listAnswers),
    route(contract.saveAnswers, saveAnswers),
    route(contract.submitReport, submitReport),
    route(contract.getReport, getReport),
  ],
};
