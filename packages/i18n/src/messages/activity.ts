import { defineMessages } from '../define-messages';

export const activity = defineMessages({
  fr: {
    title: 'Activité',
    empty: 'Rien de neuf',
    emptyText: 'Les nouvelles de vos inspections s’afficheront ici.',
    unread: 'Nouveau',
    booking: {
      requested: '{{name}} vous demande une inspection.',
      accepted: '{{name}} a accepté votre demande.',
      declined: '{{name}} a refusé votre demande.',
      expired: 'La demande est restée sans réponse : elle est refusée.',
      cancelled: 'L’inspection avec {{name}} est annulée.',
      no_purchase: 'La réservation se termine sans achat.',
    },
    address: {
      given: '{{name}} a précisé l’adresse de la voiture.',
      beyond_radius:
        'L’adresse donnée par {{name}} est hors de votre rayon. Vous pouvez vous désister.',
    },
    slot: {
      proposed: '{{name}} propose un autre créneau.',
      accepted: '{{name}} a accepté le nouveau créneau.',
      refused: '{{name}} préfère garder le créneau prévu.',
    },
    inspection: {
      started: '{{name}} a commencé l’inspection.',
    },
    report: {
      delivered: 'Le rapport est prêt.',
    },
    price: {
      entered: '{{name}} a saisi le prix négocié : à vous de confirmer.',
      disputed: '{{name}} conteste le prix.',
      confirmed: '{{name}} a confirmé le prix.',
      corrected: 'L’assistance a corrigé le prix.',
    },
    payment: {
      failed: 'Le paiement a été refusé. Changez de carte.',
      succeeded: 'La commission est payée.',
      action: 'Votre banque attend votre validation.',
      refunded: 'Un remboursement a été effectué. L’avoir est disponible.',
    },
    withdrawal: {
      acknowledged: 'Nous avons bien reçu votre rétractation.',
    },
    claim: {
      filed: '{{name}} fait jouer la garantie. Vous pouvez répondre.',
      replied: '{{name}} a répondu à votre réclamation.',
      decided: 'La réclamation a reçu une décision.',
    },
    review: {
      left: '{{name}} a laissé un avis.',
    },
    reminder: {
      visit: 'Rappel : l’inspection a lieu dans moins de 24 h.',
      negotiation: 'Rappel : {{name}} attend votre réponse sur le prix.',
    },
  },
  en: {
    title: 'Activity',
    empty: 'Nothing new',
    emptyText: 'News of your inspections will show here.',
    unread: 'New',
    booking: {
      requested: '{{name}} is asking you for an inspection.',
      accepted: '{{name}} has accepted your request.',
      declined: '{{name}} has declined your request.',
      expired: 'The request went unanswered, so it is declined.',
      cancelled: 'The inspection with {{name}} is cancelled.',
      no_purchase: 'The booking has ended with no purchase.',
    },
    address: {
      given: '{{name}} has given the car’s address.',
      beyond_radius: 'The address that {{name}} gave is outside your radius. You can withdraw.',
    },
    slot: {
      proposed: '{{name}} proposes another slot.',
      accepted: '{{name}} has accepted the new slot.',
      refused: '{{name}} would rather keep the planned slot.',
    },
    inspection: {
      started: '{{name}} has started the inspection.',
    },
    report: {
      delivered: 'The report is ready.',
    },
    price: {
      entered: '{{name}} has entered the negotiated price for you to confirm.',
      disputed: '{{name}} disputes the price.',
      confirmed: '{{name}} has confirmed the price.',
      corrected: 'Support has corrected the price.',
    },
    payment: {
      failed: 'The payment was declined. Change your card.',
      succeeded: 'The fee has been paid.',
      action: 'Your bank is waiting for your approval.',
      refunded: 'A refund has been made. The credit note is ready.',
    },
    withdrawal: {
      acknowledged: 'We have received your withdrawal.',
    },
    claim: {
      filed: '{{name}} is claiming under the guarantee. You can reply.',
      replied: '{{name}} has replied to your claim.',
      decided: 'The claim has been decided.',
    },
    review: {
      left: '{{name}} has left a review.',
    },
    reminder: {
      visit: 'Reminder: the inspection is within 24 hours.',
      negotiation: 'Reminder: {{name}} is waiting to hear from you about the price.',
    },
  },
});
