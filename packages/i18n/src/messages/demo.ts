import { defineMessages } from '../define-messages';

export const demo = defineMessages({ fr: {}, en: {} });
