export { openTicket } from './open-ticket';
