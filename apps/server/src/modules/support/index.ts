export { closeTickets, openDiscrepancy, openTicket } from './tickets';
