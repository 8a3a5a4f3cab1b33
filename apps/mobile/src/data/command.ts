import { onlineManager } from '@tanstack/react-query';
import { ApiError, type Booking, type CallOptions } from '@vigie/api';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { refetch, showBooking } from './booking-cache';
import { useAccount } from './device';

export interface Command<Input, Output> {
  /** Answers with the output, or with null after setting `error`. */
  run: (input: Input) => Promise<Output | null>;
  busy: boolean;
  error: Error | null;
}

type Send<Input, Output> = (input: Input, options: CallOptions) => Promise<Output>;

/** For what needs a connection. A double tap sends once, and trying again cannot do it twice. */
export function useCommand<Input, Output>(
  send: Send<Input, Output>,
  onError?: (error: ApiError) => void,
): Command<Input, Output> {
  const [state, setState] = useState({ busy: false, error: null as Error | null });
  const attempt = useRef({ running: false, input: '', idempotencyKey: '' });

  async function run(input: Input): Promise<Output | null> {
    if (attempt.current.running) return null;
    const text = JSON.stringify([input]);
    const idempotencyKey = text === attempt.current.input ? attempt.current.idempotencyKey : uuid();
    attempt.current = { running: true, input: text, idempotencyKey };
    setState({ busy: true, error: null });
    try {
      if (!onlineManager.isOnline()) throw new Error('offline');
      const output = await send(input, { idempotencyKey });
      attempt.current.input = '';
      setState({ busy: false, error: null });
      return output;
    } catch (error) {
      setState({ busy: false, error: error as Error });
      if (error instanceof ApiError) onError?.(error);
      return null;
    } finally {
      attempt.current.running = false;
    }
  }
  return { ...state, run };
}

/** A command that answers with a booking. A refusal means that the screen was behind, so it refetches. */
export function useMove<Input>(send: Send<Input, Booking>): Command<Input, Booking> {
  const { queryClient } = useAccount();
  return useCommand(
    async (input: Input, options) => {
      const booking = await send(input, options);
      showBooking(queryClient, booking);
      return booking;
    },
    (error) => error.isFinal && refetch(queryClient),
  );
}

/** For a write to the device, which fails when there is no room left. Answers whether it was kept. */
export function useDeviceWrite(): {
  write: (change: () => void) => boolean;
  error: Error | null;
  report: (error: Error | null) => void;
} {
  const [error, setError] = useState<Error | null>(null);
  const [write] = useState(() => (change: () => void) => {
    try {
      change();
      setError(null);
      return true;
    } catch (cause) {
      setError(new Error('device_full', { cause }));
      return false;
    }
  });
  return { write, error, report: setError };
}
