export { ActivityScreen } from './ActivityScreen';
export { NotificationBanner } from './NotificationBanner';
export { useInbox } from './use-inbox';
