import { defineMessages } from '../define-messages';

export const status = defineMessages({ fr: {}, en: {} });
