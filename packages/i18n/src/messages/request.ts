import { defineMessages } from '../define-messages';

export const request = defineMessages({ fr: {}, en: {} });
