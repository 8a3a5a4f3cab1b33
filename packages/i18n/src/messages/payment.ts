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
    },
    save: 'Enregistrer cette carte',
    declined: {
      declined: 'Votre banque a refusé le paiement.',
      insufficient_funds: 'Le solde de votre carte est insuffisant.',
      expired_card: 'Votre carte a expiré.',
    },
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
    },
    save: 'Save this card',
    declined: {
      declined: 'Your bank declined the payment.',
      insufficient_funds: 'Your card has insufficient funds.',
      expired_card: 'Your card has expired.',
    },
  },
});
