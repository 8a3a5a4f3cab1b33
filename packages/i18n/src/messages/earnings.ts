import { defineMessages } from '../define-messages';

export const earnings = defineMessages({
  fr: {
    title: 'Revenus',
    empty: 'Pas encore de revenus',
    emptyText: 'Votre commission s’affiche ici dès qu’un acheteur l’a payée.',
    received: 'Reçu',
    owed: 'En attente de virement',
    refunded: 'Remboursé aux acheteurs',
    byMonth: 'Par mois',
    jobs: 'Missions payées',
    jobRefunded: '{{amount}} remboursés',
    jobOwed: 'Virement en attente',
    export: 'Exporter pour ma comptabilité (CSV)',
  },
  en: {
    title: 'Earnings',
    empty: 'No earnings yet',
    emptyText: 'Your fee shows here as soon as a buyer has paid it.',
    received: 'Received',
    owed: 'Owed to you',
    refunded: 'Refunded to buyers',
    byMonth: 'By month',
    jobs: 'Paid jobs',
    jobRefunded: '{{amount}} refunded',
    jobOwed: 'Transfer pending',
    export: 'Export for my accounts (CSV)',
  },
});
