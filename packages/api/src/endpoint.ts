import type * as v from 'valibot';

/**
 * Who may call an endpoint. The `booking…` rules also require the caller to be a party to the
 * booking named by `bookingId`; anyone else is told that it does not exist.
 */
export type Access =
  | 'public'
  | 'signedIn'
  | 'buyer'
  | 'specialist'
  | 'bookingParty'
  | 'bookingBuyer'
  | 'bookingSpecialist';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `API_PREFIX`. Each `:name` takes the input key of that name. */
  path: string;
  summary: string;
  access: Access;
  /** Keys that the path does not take travel in the query (GET, DELETE) or in the JSON body. */
  input: v.ObjectSchema<v.ObjectEntries, undefined>;
  output: v.GenericSchema;
  /** Needs an `Idempotency-Key`: sent again with the same key, it has one effect and one answer. */
  idempotent?: true;
  /** The body is a file's bytes, so the input travels in the query. */
  upload?: true;
  /** The answer is a file's bytes. Such an address is given out whole, and has no client call. */
  download?: true;
  /** Exists in the trial alone. */
  trialOnly?: true;
}

export type InputOf<E extends Endpoint> = v.InferOutput<E['input']>;
export type RequestOf<E extends Endpoint> = v.InferInput<E['input']>;
export type OutputOf<E extends Endpoint> = v.InferOutput<E['output']>;

export const API_PREFIX = '/api/v1';
export const IDEMPOTENCY_HEADER = 'idempotency-key';
export const UPLOAD_TYPE = 'application/octet-stream';

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function pathKeys({ path }: Endpoint): string[] {
  return (path.match(/:\w+/g) ?? []).map((segment) => segment.slice(1));
}

export function hasJsonBody({ method, upload }: Endpoint): boolean {
  return !upload && method !== 'GET' && method !== 'DELETE';
}
