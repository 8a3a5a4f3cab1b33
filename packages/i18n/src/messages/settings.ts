import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  fr: {
    title: 'Réglages',
    profile: 'Mes coordonnées',
    profileLead:
      'Le téléphone n’est partagé que pendant une inspection. L’adresse figure sur vos factures.',
    phone: 'Téléphone',
    street: 'Adresse de facturation',
    postcode: 'Code postal',
    city: 'Ville',
    specialistProfile: 'Mon profil de spécialiste',
    language: 'Langue',
    languages: {
      fr: 'Français',
      en: 'English',
    },
    signOut: 'Se déconnecter',
    unsent: {
      title: 'Du travail reste à envoyer',
      text: 'Il reste sur cet appareil, et partira quand vous vous reconnecterez avec ce compte.',
    },
  },
  en: {
    title: 'Settings',
    profile: 'My details',
    profileLead:
      'Your phone number is shared only during an inspection. The address goes on your invoices.',
    phone: 'Phone',
    street: 'Billing address',
    postcode: 'Postcode',
    city: 'Town',
    specialistProfile: 'My specialist profile',
    language: 'Language',
    languages: {
      fr: 'Français',
      en: 'English',
    },
    signOut: 'Sign out',
    unsent: {
      title: 'Some work has not been sent',
      text: 'It stays on this device, and will be sent when you sign in to this account again.',
    },
  },
});
