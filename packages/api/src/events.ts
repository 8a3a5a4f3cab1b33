import * as v from 'valibot';
import { NOTIFICATION_KINDS } from './contract/notifications';
import { Id } from './contract/primitives';
import { API_PREFIX } from './endpoint';

export const SOCKET_PATH = `${API_PREFIX}/socket`;

/** The close code for a token that is refused or has run out: refresh it, then connect again. */
export const SOCKET_UNAUTHENTICATED = 4401;

/** The client's first frame. The token is kept out of the address, which proxies log. */
export const SocketHello = v.object({ type: v.literal('hello'), accessToken: v.string() });
export type SocketHello = v.InferOutput<typeof SocketHello>;

/** Events carry ids alone. Clients refetch, so one that is lost or doubled does no harm. */
export const ServerEvent = v.variant('type', [
  /** Events flow from here on, and some may have been missed before. */
  v.object({ type: v.literal('ready') }),
  v.object({ type: v.literal('booking.changed'), bookingId: Id }),
  v.object({
    type: v.literal('notification'),
    notificationId: Id,
    kind: v.picklist(NOTIFICATION_KINDS),
    userId: Id,
    bookingId: Id,
  }),
]);
export type ServerEvent = v.InferOutput<typeof ServerEvent>;
