import { defineMessages } from '../define-messages';

export const booking = defineMessages({ fr: {}, en: {} });
