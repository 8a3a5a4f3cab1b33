import type { Readable } from 'node:stream';
import type { Endpoint, InputOf, OutputOf } from '@vigie/api';
import type { SignedIn } from '../access-tokens';
import type { Context, Job, Transaction } from '../context';

/** The HttpOnly cookies that stand in for the Keychain in a browser. */
export interface Cookies {
  get: (name: string) => string | undefined;
  set: (name: string, value: string, maxAgeSeconds: number) => void;
}

export interface Exchange {
  cookies: Cookies;
  /** The bytes of an upload, still arriving. */
  file: Readable;
}

export interface Download {
  stream: Readable;
  bytes: number;
  type: string;
  /** Given for a file that is to be saved rather than shown. */
  name?: string;
}

type Answer<E extends Endpoint> = E extends { download: true } ? Download : OutputOf<E>;

/** An idempotent command runs in the transaction that stores its answer. */
type UseCase<E extends Endpoint> = (
  scope: E extends { idempotent: true } ? Transaction : Context,
  caller: E['access'] extends 'public' ? null : SignedIn,
  input: InputOf<E>,
  exchange: Exchange,
) => Answer<E> | Promise<Answer<E>>;

export interface Route {
  endpoint: Endpoint;
  run: (
    scope: Context | Transaction,
    caller: SignedIn | null,
    input: unknown,
    exchange: Exchange,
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
