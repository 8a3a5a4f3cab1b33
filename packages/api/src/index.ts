export * from './client';
export * from './contract';
export { ClientKind, PostalAddress, Session, User } from './contract/accounts';
export { Application, OwnProfile, type DocumentKind } from './contract/application';
export { Claim } from './contract/after-sale';
export * from './contract/booking';
export { Earnings, PaidJob } from './contract/earnings';
export { AnswerChange, Report, Revision, SavedAnswer } from './contract/inspections';
export { Notification, NOTIFICATION_KINDS, type NotificationKind } from './contract/notifications';
export { Card, TEST_CARDS, type TestCard } from './contract/payments';
export { Picture } from './contract/pictures';
export { Place } from './contract/places';
export { SamplePerson, Service } from './contract/service';
export {
  Review,
  Slot,
  Specialist,
  SPECIALIST_SORTS,
  SpecialistCard,
  type SpecialistSort,
} from './contract/specialists';
export * from './endpoint';
export * from './errors';
export * from './events';
