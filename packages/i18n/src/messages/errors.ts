import { defineMessages } from '../define-messages';

export const errors = defineMessages({ fr: {}, en: {} });
