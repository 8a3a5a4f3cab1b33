import axios, { type AxiosAdapter, type AxiosRequestConfig, type GenericAbortSignal } from 'axios';
import * as v from 'valibot';
import { contract, type Contract } from './contract';
import {
  API_PREFIX,
  hasJsonBody,
  IDEMPOTENCY_HEADER,
  pathKeys,
  UPLOAD_TYPE,
  type Endpoint,
  type OutputOf,
  type RequestOf,
} from './endpoint';
import { ApiError, ErrorBody } from './errors';

export interface ClientOptions {
  /** The server's origin; empty in a browser that it serves. */
  baseUrl: string;
  accessToken: () => string | null | Promise<string | null>;
  /** Called when a token is refused. Once it resolves, the call is made one more time. */
  renewAccessToken?: (refused: string | null) => Promise<void>;
  newIdempotencyKey: () => string;
  /** Replaces the network, in tests. */
  adapter?: AxiosAdapter;
}

export interface CallOptions {
  /** Give the same key when repeating a command whose outcome is unknown. */
  idempotencyKey?: string;
  signal?: GenericAbortSignal;
  /** For an upload: whatever the platform's HTTP layer sends as bytes, such as a `Blob`. */
  file?: unknown;
  onProgress?: (share: number) => void;
}

export type Client = {
  [Name in keyof Contract as Contract[Name] extends { download: true } ? never : Name]: (
    input: RequestOf<Contract[Name]>,
    options?: CallOptions,
  ) => Promise<OutputOf<Contract[Name]>>;
};

type Input = Record<string, unknown>;

const TIMEOUT_MS = 20_000;
/** A photo of a megabyte, on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 180_000;

/** Spreads an input over the path, the query and the body, as its endpoint declares. */
export function toRequest(target: Endpoint, input: Input): AxiosRequestConfig {
  const inPath = pathKeys(target);
  const rest = Object.fromEntries(Object.entries(input).filter(([key]) => !inPath.includes(key)));
  const path = target.path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String(input[key])),
  );
  return {
    method: target.method,
    url: API_PREFIX + path,
    ...(hasJsonBody(target) ? { data: rest } : { params: rest }),
  };
}

function withFile({ file, onProgress }: CallOptions): AxiosRequestConfig {
  return {
    data: file,
    transformRequest: (data: unknown) => data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}

/** Anything but the contract's own answer, such as a Wi-Fi login page, counts as no answer. */
function readAnswer(target: Endpoint, status: number, body: unknown): unknown {
  if (status === 200) {
    const output = v.safeParse(target.output, body);
    if (output.success) return output.output;
  }
  const refusal = v.safeParse(ErrorBody, body);
  if (!refusal.success) throw new ApiError('unreachable');
  throw new ApiError(refusal.output.error.code, refusal.output.error.details);
}

export function createClient(options: ClientOptions): Client {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...(options.adapter && { adapter: options.adapter }),
  });

  async function call(target: Endpoint, input: Input, given: CallOptions): Promise<unknown> {
    const key = target.idempotent && (given.idempotencyKey ?? options.newIdempotencyKey());

    async function send(token: string | null): Promise<unknown> {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(target.upload && { 'content-type': UPLOAD_TYPE }),
        ...(key && { [IDEMPOTENCY_HEADER]: key }),
      };
      const response = await http
        .request<unknown>({
          ...toRequest(target, input),
          ...(target.upload && withFile(given)),
          headers,
          signal: given.signal,
        })
        .catch(() => Promise.reject(new ApiError('unreachable')));
      return readAnswer(target, response.status, response.data);
    }

    if (target.access === 'public') return send(null);
    const token = await options.accessToken();
    try {
      return await send(token);
    } catch (error) {
      const refused = error instanceof ApiError && error.code === 'unauthenticated';
      if (!refused || !options.renewAccessToken) throw error;
      await options.renewAccessToken(token);
      return send(await options.accessToken());
    }
  }

  const calls = Object.entries(contract).map(([name, target]) => [
    name,
    (input: Input, given: CallOptions = {}) => call(target, input, given),
  ]);
  return Object.fromEntries(calls) as Client;
}
