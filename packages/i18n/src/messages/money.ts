import { defineMessages } from '../define-messages';

export const money = defineMessages({
  fr: {
    asking: 'Prix demandé',
    negotiated: 'Prix négocié',
    saving: 'Économie',
    fee: 'Commission ({{rate}})',
    buyerGains: 'Vous gagnez',
    specialistEarns: 'Votre rémunération',
  },
  en: {
    asking: 'Asking price',
    negotiated: 'Negotiated price',
    saving: 'Saving',
    fee: 'Fee ({{rate}})',
    buyerGains: 'You gain',
    specialistEarns: 'You earn',
  },
});
