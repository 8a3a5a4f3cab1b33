import { defineMessages } from '../define-messages';

export const fields = defineMessages({ fr: {}, en: {} });
