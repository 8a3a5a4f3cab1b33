import { ApiError, ERROR_STATUS, type ErrorBody, type ErrorCode } from '@vigie/api';
import type { FastifyReply, FastifyRequest } from 'fastify';

function codeOf(error: Error & { statusCode?: number }): ErrorCode {
  if (error instanceof ApiError && error.code !== 'unreachable') return error.code;
  const status = error.statusCode ?? 500;
  if (status === 413) return 'too_large';
  return status < 500 ? 'bad_request' : 'internal';
}

/** Whatever went wrong, the caller gets the contract's error body and nothing more. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const code = codeOf(error);
  if (code === 'internal') request.log.error({ err: error }, 'request failed');

  const details = error instanceof ApiError ? error.details : {};
  if (details.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  const body: ErrorBody = { error: { code, details } };
  void reply.code(ERROR_STATUS[code]).send(body);
}
