import type { QueryClient } from '@tanstack/react-query';
import type { Booking } from '@vigie/api';

export const bookingKeys = {
  lists: ['bookings'],
  open: ['bookings', 'open'],
  ended: ['bookings', 'ended'],
  each: ['booking'],
  one: (bookingId: string): string[] => ['booking', bookingId],
};

/** Answers can arrive out of order, and an older state must not replace a newer one. */
export function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData<Booking>(bookingKeys.one(booking.id), (known) =>
    known && known.movedAt > booking.movedAt ? undefined : booking,
  );
}

/** Shows a command's answer at once, everywhere. */
export function showBooking(queryClient: QueryClient, booking: Booking): void {
  cacheBooking(queryClient, booking);
  queryClient.setQueryData<Booking[]>(bookingKeys.open, (open) =>
    open?.map((known) =>
      known.id === booking.id && known.movedAt < booking.movedAt ? booking : known,
    ),
  );
  refetchBooking(queryClient, booking.id);
}

export function refetchBooking(queryClient: QueryClient, bookingId: string): void {
  refetch(queryClient, bookingKeys.lists);
  refetch(queryClient, bookingKeys.one(bookingId));
}

/** Invalidating alone would let a first fetch, begun before the change, stand as the answer. */
export function refetch(queryClient: QueryClient, queryKey?: readonly string[]): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}
