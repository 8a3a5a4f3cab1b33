import { LIMITS } from '@vigie/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from './format';
import { errors } from './messages';

type WordedError = keyof typeof errors.fr;

/** Our errors carry their code as their message. Any other is ours to apologise for. */
export function errorMessage(
  t: TFunction,
  format: Formatter,
  error: Error & {
    details?: { retryAfterSeconds?: number; rateBp?: number; negotiatedCents?: number };
  },
): string {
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
    scans: LIMITS.scannedPages,
  });
}
