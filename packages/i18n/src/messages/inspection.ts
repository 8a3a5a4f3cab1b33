import { defineMessages } from '../define-messages';

export const inspection = defineMessages({ fr: {}, en: {} });
