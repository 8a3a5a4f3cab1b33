import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { factsOf, type Booking, type Client } from '@vigie/api';
import { availableMoves, isOpen, LIMITS, type Move } from '@vigie/domain';
import { bookingKeys, cacheBooking } from './booking-cache';
import { useAccount } from './device';
import { asQueued } from './outbox/as-queued';
import { keptOffline } from './query-client';
import { useNow } from './service';

/** In case the socket is down while a charge is awaited. */
const PAYMENT_POLL_MS = 3000;

/** With this device's queued writes applied, so the component must be an observer. */
export function useBooking(bookingId: string): {
  booking: Booking | undefined;
  query: UseQueryResult<Booking>;
} {
  const { api, fieldwork } = useAccount();
  const query = useQuery({
    queryKey: bookingKeys.one(bookingId),
    queryFn: () => api.getBooking({ bookingId }),
    refetchInterval: ({ state }) => state.data?.payment?.status === 'pending' && PAYMENT_POLL_MS,
  });
  return {
    query,
    booking: query.data && asQueued(query.data, fieldwork.outbox.waiting(bookingId)),
  };
}

async function allOpen(api: Client, cursor?: string): Promise<Booking[]> {
  const { bookings, nextCursor } = await api.listBookings({
    scope: 'open',
    cursor,
    limit: LIMITS.pageSize,
  });
  return nextCursor ? [...bookings, ...(await allOpen(api, nextCursor))] : bookings;
}

export interface Bookings {
  open: Booking[] | undefined;
  ended: Booking[];
  query: UseQueryResult;
  refresh: () => Promise<unknown>;
  /** Present while there are older ones. */
  showMore: (() => unknown) | undefined;
}

/** The lists fill each booking's own query too, so a job is ready offline without being opened. */
export function useBookings(): Bookings {
  const { api, queryClient, fieldwork } = useAccount();
  const open = useQuery({
    ...keptOffline,
    queryKey: bookingKeys.open,
    queryFn: async () => {
      const bookings = await allOpen(api);
      for (const booking of bookings) cacheBooking(queryClient, booking);
      return bookings;
    },
  });
  const ended = useInfiniteQuery({
    ...keptOffline,
    queryKey: bookingKeys.ended,
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam }) => {
      const page = await api.listBookings({ scope: 'ended', cursor: pageParam });
      for (const booking of page.bookings) cacheBooking(queryClient, booking);
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  // The two lists refetch separately, so for a moment a booking can be in both.
  const past = ended.data?.pages.flatMap((page) => page.bookings) ?? [];
  const recent = (open.data ?? [])
    .filter(({ id }) => !past.some((booking) => booking.id === id))
    .map((booking) => asQueued(booking, fieldwork.outbox.waiting(booking.id)));
  const loaded = open.data !== undefined && (ended.data !== undefined || recent.length > 0);
  return {
    open: loaded ? recent.filter(({ status }) => isOpen(status)) : undefined,
    ended: [...recent.filter(({ status }) => !isOpen(status)), ...past],
    query: open.data ? ended : open,
    refresh: () => Promise.all([open.refetch(), ended.refetch()]),
    showMore: ended.hasNextPage ? () => ended.fetchNextPage() : undefined,
  };
}

/** Asks the lifecycle what this person may do with a booking, now. */
export function useCan(booking: Booking): (move: Move) => boolean {
  const { role } = useAccount().user;
  const now = useNow();
  const moves = role ? availableMoves(factsOf(booking), role, now) : [];
  return (move) => moves.includes(move);
}

export function carName({ vehicle }: Pick<Booking, 'vehicle'>): string {
  return `${vehicle.make} ${vehicle.model}`;
}
