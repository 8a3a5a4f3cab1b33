import { defineMessages } from '../define-messages';

export const demo = defineMessages({
  fr: {
    title: 'Démo',
    row: 'Changer de rôle, avancer l’horloge',
    lead: 'Ouvrez cette adresse dans un second onglet pour jouer les deux rôles à la fois.',
    people: 'Se connecter en tant que personne fictive',
    buyer: 'Acheteuse, avec des réservations à chaque étape',
    specialist: 'Spécialiste, avec une inspection presque finie',
    bookedFor: 'Spécialiste réservé pour : {{car}}',
    clock: 'Horloge de la démo',
    advance: 'Avancer de 24 heures',
  },
  en: {
    title: 'Demo',
    row: 'Switch roles, move the clock',
    lead: 'Open this address in a second tab to play both parts at once.',
    people: 'Sign in as a fictional person',
    buyer: 'A buyer, with bookings at every stage',
    specialist: 'A specialist, with an inspection nearly done',
    bookedFor: 'The specialist booked for the {{car}}',
    clock: 'The demo’s clock',
    advance: 'Move on 24 hours',
  },
});
