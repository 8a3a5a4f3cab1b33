import { LIMITS } from '@vigie/domain';
import type { TFunction } from 'i18next';
import { fieldMessage } from './field-message';
import type { Formatter } from './format';
import { errors } from './messages';

type WordedError = keyof typeof errors.fr;

/** Our errors carry their code as their message. Any other is ours to apologise for. */
export function errorMessage(
  t: TFunction,
  format: Formatter,
  error: Error & {
    details?: {
      retryAfterSeconds?: number;
      fields?: Record<string, string>;
      rateBp?: number;
      negotiatedCents?: number;
    };
  },
): string {
  // A form checks the same rules first, so what the server alone refuses is worth naming.
  const [issue] = Object.values(error.details?.fields ?? {});
  if (issue !== undefined && issue !== 'invalid') return fieldMessage(t, format, issue);

  const code = (error.message in errors.fr ? error.message : 'internal') as WordedError;
  const { retryAfterSeconds = 0, rateBp = 0, negotiatedCents = 0 } = error.details ?? {};
  return t(`errors.${code}`, {
    minutes: Math.max(1, Math.ceil(retryAfterSeconds / 60)),
    rate: format.rate(rateBp),
    price: format.money(negotiatedCents),
    unanswered: LIMITS.unansweredBookings,
    open: LIMITS.openBookings,
    megabytes: LIMITS.fileBytes / 2 ** 20,
    megapixels: LIMITS.filePixels / 1e6,
    photosHere: LIMITS.photosPerCheckpoint,
    photos: LIMITS.photosPerReport,
    proofs: LIMITS.documents,
    scans: LIMITS.scannedPages,
  });
}
