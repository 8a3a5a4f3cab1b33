import { ApiError, type ErrorCode, type ErrorDetails } from '@vigie/api';
import type { FieldIssue } from '@vigie/domain';

/** Thrown by a use case: the transaction rolls back, and the caller gets the code. */
export function refusal(code: ErrorCode, details?: ErrorDetails): ApiError {
  return new ApiError(code, details);
}

export function invalidField(path: string, issue: FieldIssue | 'invalid'): ApiError {
  return refusal('invalid_input', { fields: { [path]: issue } });
}
