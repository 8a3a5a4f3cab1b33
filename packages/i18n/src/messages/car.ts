import { defineMessages } from '../define-messages';

export const car = defineMessages({
  fr: {
    fuel: {
      petrol: 'Essence',
      diesel: 'Diesel',
      hybrid: 'Hybride',
      electric: 'Électrique',
    },
    gearbox: {
      manual: 'Manuelle',
      automatic: 'Automatique',
    },
  },
  en: {
    fuel: {
      petrol: 'Petrol',
      diesel: 'Diesel',
      hybrid: 'Hybrid',
      electric: 'Electric',
    },
    gearbox: {
      manual: 'Manual',
      automatic: 'Automatic',
    },
  },
});
