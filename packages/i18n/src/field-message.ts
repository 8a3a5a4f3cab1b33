import { LIMITS, type FieldIssue } from '@vigie/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from './format';
import { fields } from './messages';

function isFieldIssue(message: string): message is FieldIssue {
  return message in fields.fr;
}

/** Words the cause for which a field was refused, by the form or by the server. */
export function fieldMessage(t: TFunction, format: Formatter, issue: string): string {
  const limits = {
    name: LIMITS.name,
    line: LIMITS.addressLine,
    note: format.number(LIMITS.note),
    link: format.number(LIMITS.link),
    summaryMin: LIMITS.summary.min,
    summaryMax: format.number(LIMITS.summary.max),
    passwordMin: LIMITS.password.min,
    passwordMax: LIMITS.password.max,
    askingMin: format.money(LIMITS.askingCents.min),
    askingMax: format.money(LIMITS.askingCents.max),
    rateMin: format.rate(LIMITS.rateBp.min),
    rateMax: format.rate(LIMITS.rateBp.max),
    radiusMin: format.km(LIMITS.radiusKm.min),
    radiusMax: format.km(LIMITS.radiusKm.max),
  };
  return t(`fields.${isFieldIssue(issue) ? issue : 'invalid'}`, limits);
}
