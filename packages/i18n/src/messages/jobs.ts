import { defineMessages } from '../define-messages';

export const jobs = defineMessages({ fr: {}, en: {} });
