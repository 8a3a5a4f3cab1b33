import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  fr: {
    inspections: 'Inspections',
    jobs: 'Missions',
    activity: 'Activité',
    agenda: 'Agenda',
    settings: 'Réglages',
    unread: 'Activité, non lues : {{unread}}',
  },
  en: {
    inspections: 'Inspections',
    jobs: 'Jobs',
    activity: 'Activity',
    agenda: 'Agenda',
    settings: 'Settings',
    unread: 'Activity, {{unread}} unread',
  },
});
