import { defineMessages } from '../define-messages';

export const activity = defineMessages({ fr: {}, en: {} });
