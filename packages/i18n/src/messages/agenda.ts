import { defineMessages } from '../define-messages';

export const agenda = defineMessages({
  fr: {
    title: 'Agenda',
    noProfile: 'Votre agenda s’ouvre avec votre profil',
    available: 'Je reçois des demandes',
    availableText: 'En pause, vous gardez vos missions en cours.',
    perWeek_one: '{{count}} créneau par semaine',
    perWeek_other: '{{count}} créneaux par semaine',
    days: 'Jours à venir',
    off: 'Repos',
    none: 'Aucun créneau',
    takeOff: 'Je ne travaille pas ce jour-là. Les missions déjà prévues restent.',
    extra: 'Créneaux en plus, ce jour seulement',
  },
  en: {
    title: 'Agenda',
    noProfile: 'Your agenda opens with your profile',
    available: 'I am taking requests',
    availableText: 'While paused, you keep the jobs that you have.',
    perWeek_one: '{{count}} slot a week',
    perWeek_other: '{{count}} slots a week',
    days: 'Coming days',
    off: 'Day off',
    none: 'No slot',
    takeOff: 'I am not working that day. Jobs already planned stay.',
    extra: 'Extra slots, that day only',
  },
});
