import { defineMessages } from '../define-messages';

export const shell = defineMessages({ fr: {}, en: {} });
