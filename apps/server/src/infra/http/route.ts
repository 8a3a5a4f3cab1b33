import type { Endpoint, InputOf, OutputOf } from '@vigie/api';
import type { Caller } from '../access-tokens';
import type { Context, Job, Transaction } from '../context';

/** The HttpOnly cookies that stand in for the Keychain in a browser. */
export interface Cookies {
  get: (name: string) => string | undefined;
  set: (name: string, value: string, maxAgeSeconds: number) => void;
}

/** An idempotent command runs in the transaction that stores its answer. */
type UseCase<E extends Endpoint> = (
  scope: E extends { idempotent: true } ? Transaction : Context,
  caller: E['access'] extends 'public' ? null : Caller,
  input: InputOf<E>,
  cookies: Cookies,
) => OutputOf<E> | Promise<OutputOf<E>>;

export interface Route {
  endpoint: Endpoint;
  run: (
    scope: Context | Transaction,
    caller: Caller | null,
    input: unknown,
    cookies: Cookies,
  ) => unknown;
}

export interface Module {
  routes?: readonly Route[];
  jobs?: readonly Job[];
  /** Slow set-up that the first request should not have to wait for. */
  warmUp?: () => unknown;
}

export function route<E extends Endpoint>(endpoint: E, useCase: NoInfer<UseCase<E>>): Route {
  return { endpoint, run: useCase as Route['run'] };
}
