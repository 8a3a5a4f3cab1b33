import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getReport } from './get-report';
import { getReportPdf, makeReportPdf } from './report-pdf';

export const reports: Module = {
  routes: [route(contract.getReport, getReport), route(contract.getReportPdf, getReportPdf)],
  jobs: [makeReportPdf],
};
