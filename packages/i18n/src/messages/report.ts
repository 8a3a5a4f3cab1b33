import { defineMessages } from '../define-messages';

export const report = defineMessages({ fr: {}, en: {} });
