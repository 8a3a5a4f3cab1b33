import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  fr: {
    inspections: 'Inspections',
    jobs: 'Missions',
    activity: 'Activité',
    settings: 'Réglages',
    unread: 'Activité, non lues : {{unread}}',
  },
  en: {
    inspections: 'Inspections',
    jobs: 'Jobs',
    activity: 'Activity',
    settings: 'Settings',
    unread: 'Activity, {{unread}} unread',
  },
});
