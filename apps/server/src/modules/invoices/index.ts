import { contract } from '@vigie/api';
import { route, type Module } from '../../infra/http/route';
import { getInvoicePdf, makeInvoicePdf } from './invoice-pdf';

export { issueCreditNote } from './issue-credit-note';
export { issueInvoice } from './issue-invoice';
export { seriesWithGaps } from './next-number';

export const invoices: Module = {
  routes: [route(contract.getInvoicePdf, getInvoicePdf)],
  jobs: [makeInvoicePdf],
};
