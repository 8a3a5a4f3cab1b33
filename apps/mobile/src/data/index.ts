export { refetch } from './booking-cache';
export { carName, useBooking, useBookings, useCan } from './bookings';
export { CARD_KEY, useCard } from './card';
export { useCommand, useDeviceWrite, useMove, type Command } from './command';
export {
  AccountContext,
  DeviceContext,
  startDevice,
  useAccount,
  useDevice,
  type Device,
} from './device';
export type { Fieldwork } from './outbox/fieldwork';
export { createQueryClient, keptOffline } from './query-client';
export { requestSchema, type CarRequest, type TypedRequest } from './request-draft';
export { useNow, useService } from './service';
export { OWN_PROFILE_KEY, useOwnProfile, useSpecialist } from './specialists';
export { Stored } from './stored';
export { publicApi } from './tokens';
export { RESULT_TONES, tallyOf } from './results';
export { dealLines, dealOf, stageOf, toneOf, type Stage } from './stage';
export { useDraft } from './drafts';
export type { JobPicture } from './outbox/pictures';
export { usePlaceSearch } from './places';
export { pictureCopy } from './picture-copy';
export { forgetDocuments, sendDocuments, useCapture, useDocumentUris } from './documents';
export { useSharePdf } from './pdfs';
