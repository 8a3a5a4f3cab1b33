export { issueInvoice } from './issue-invoice';
