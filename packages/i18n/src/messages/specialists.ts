import { defineMessages } from '../define-messages';

export const specialists = defineMessages({ fr: {}, en: {} });
