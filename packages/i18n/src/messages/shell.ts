import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  fr: {
    inspections: 'Inspections',
    jobs: 'Missions',
    activity: 'Activité',
    agenda: 'Agenda',
    earnings: 'Revenus',
    settings: 'Réglages',
    unread: 'Activité, non lues : {{unread}}',
  },
  en: {
    inspections: 'Inspections',
    jobs: 'Jobs',
    activity: 'Activity',
    agenda: 'Agenda',
    earnings: 'Earnings',
    settings: 'Settings',
    unread: 'Activity, {{unread}} unread',
  },
});
