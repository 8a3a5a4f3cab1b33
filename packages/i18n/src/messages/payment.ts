import { defineMessages } from '../define-messages';

export const payment = defineMessages({
  fr: {
    title: 'Carte bancaire',
    lead: 'Elle n’est débitée que si vous confirmez un prix négocié.',
    none: 'À ajouter',
    saved: '{{brand}} se terminant par {{last4}}',
    testCards: 'Cartes de test',
    cards: {
      test_success: {
        title: 'Carte acceptée',
        text: 'Le paiement réussit.',
      },
      test_declined: {
        title: 'Carte refusée',
        text: 'La banque refuse le paiement.',
      },
      test_insufficient_funds: {
        title: 'Solde insuffisant',
        text: 'Le compte n’a pas la somme.',
      },
      test_expired: {
        title: 'Carte expirée',
        text: 'Elle a expiré au moment de payer.',
      },
      test_3d_secure: {
        title: '3-D Secure',
        text: 'La banque demande une validation.',
      },
      test_timeout_before: {
        title: 'Coupure avant le débit',
        text: 'Le paiement reste en attente, puis est retenté.',
      },
      test_timeout_after: {
        title: 'Coupure après le débit',
        text: 'Le débit est retrouvé, sans être refait.',
      },
      test_callback_late: {
        title: 'Confirmation en retard',
        text: 'Elle arrive une minute après.',
      },
      test_callback_doubled: {
        title: 'Confirmation en double',
        text: 'Elle arrive deux fois.',
      },
      test_callback_lost: {
        title: 'Confirmation perdue',
        text: 'Elle n’arrive jamais.',
      },
      test_transfer_fails: {
        title: 'Virement en échec',
        text: 'Le premier virement au spécialiste échoue.',
      },
    },
    remove: 'Retirer cette carte',
    expires: 'Expire en {{month}}/{{year}}',
    challenge: {
      action: 'Valider auprès de ma banque',
      title: 'Banque de test',
      text: 'Une vraie banque vous demanderait ici de valider {{fee}} dans son application.',
      approve: 'Valider le paiement',
      refuse: 'Refuser le paiement',
    },
    declined: {
      authentication_failed: 'Le paiement n’a pas été validé auprès de votre banque.',
      declined: 'Votre banque a refusé le paiement.',
      insufficient_funds: 'Le solde de votre carte est insuffisant.',
      expired_card: 'Votre carte a expiré.',
    },
    save: 'Enregistrer cette carte',
  },
  en: {
    title: 'Payment card',
    lead: 'It is charged only if you confirm a negotiated price.',
    none: 'To add',
    saved: '{{brand}} ending in {{last4}}',
    testCards: 'Test cards',
    cards: {
      test_success: {
        title: 'Card that works',
        text: 'The payment succeeds.',
      },
      test_declined: {
        title: 'Card that is declined',
        text: 'The bank declines the payment.',
      },
      test_insufficient_funds: {
        title: 'Insufficient funds',
        text: 'The account does not hold the amount.',
      },
      test_expired: {
        title: 'Expired card',
        text: 'It has expired by the time of the payment.',
      },
      test_3d_secure: {
        title: '3-D Secure',
        text: 'The bank asks for an approval.',
      },
      test_timeout_before: {
        title: 'Timeout before the charge',
        text: 'The payment stays pending, then is tried again.',
      },
      test_timeout_after: {
        title: 'Timeout after the charge',
        text: 'The charge is found, and not made again.',
      },
      test_callback_late: {
        title: 'Late confirmation',
        text: 'It comes a minute later.',
      },
      test_callback_doubled: {
        title: 'Doubled confirmation',
        text: 'It comes twice.',
      },
      test_callback_lost: {
        title: 'Lost confirmation',
        text: 'It never comes.',
      },
      test_transfer_fails: {
        title: 'Failed transfer',
        text: 'The first transfer to the specialist fails.',
      },
    },
    remove: 'Remove this card',
    expires: 'Expires {{month}}/{{year}}',
    challenge: {
      action: 'Approve with my bank',
      title: 'Test bank',
      text: 'A real bank would now ask you to approve {{fee}} in its own app.',
      approve: 'Approve the payment',
      refuse: 'Refuse the payment',
    },
    declined: {
      authentication_failed: 'The payment was not approved with your bank.',
      declined: 'Your bank declined the payment.',
      insufficient_funds: 'Your card has insufficient funds.',
      expired_card: 'Your card has expired.',
    },
    save: 'Save this card',
  },
});
