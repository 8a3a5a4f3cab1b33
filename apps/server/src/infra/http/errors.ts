import { ApiError, ERROR_STATUS, type ErrorBody, type ErrorCode } from '@vigie/api';
import type { FastifyReply, FastifyRequest } from 'fastify';

function codeOf(error: Error & { statusCode?: number; code?: string }): ErrorCode {
  if (error instanceof ApiError && error.code !== 'unreachable') return error.code;
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return 'storage_full';
  // The caller went away in the middle of an upload.
  if (error.code === 'ECONNRESET' && error.message === 'aborted') return 'bad_request';
  const status = error.statusCode ?? 500;
  if (status === 413) return 'too_large';
  return status < 500 ? 'bad_request' : 'internal';
}

/** Whatever went wrong, the caller gets the contract's error body and nothing more. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const code = codeOf(error);
  if (ERROR_STATUS[code] >= 500) request.log.error({ err: error }, 'request failed');

  const details = error instanceof ApiError ? error.details : {};
  if (details.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  const body: ErrorBody = { error: { code, details } };
  void reply.code(ERROR_STATUS[code]).send(body);
}
