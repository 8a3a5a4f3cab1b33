import { defineMessages } from '../define-messages';

export const status = defineMessages({
  fr: {
    requested: 'En attente',
    accepted: 'Acceptée',
    declined: 'Refusée',
    cancelled: 'Annulée',
    in_progress: 'En cours',
    report_delivered: 'Rapport remis',
    negotiating: 'En négociation',
    price_confirmed: 'Prix confirmé',
    paid: 'Payée',
    closed: 'Terminée',
    no_purchase: 'Sans achat',
  },
  en: {
    requested: 'Requested',
    accepted: 'Accepted',
    declined: 'Declined',
    cancelled: 'Cancelled',
    in_progress: 'In progress',
    report_delivered: 'Report delivered',
    negotiating: 'Negotiating',
    price_confirmed: 'Price confirmed',
    paid: 'Paid',
    closed: 'Closed',
    no_purchase: 'No purchase',
  },
});
