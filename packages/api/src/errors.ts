import * as v from 'valibot';

/** Every refusal that the server can give, with its HTTP status. Codes are stable; `i18n` words them. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  session_expired: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  invalid_input: 422,
  rate_limited: 429,
  too_many_attempts: 429,
  internal: 500,
  idempotency_key_reused: 409,

  email_taken: 409,
  role_already_chosen: 409,

  france_only: 422,
  out_of_range: 409,
  specialist_unavailable: 409,
  rate_changed: 409,
  slot_taken: 409,
  slot_unavailable: 409,
  profile_incomplete: 409,
  card_required: 409,
  too_many_unanswered: 409,
  too_many_open: 409,

  move_not_allowed: 409,
  request_expired: 409,
  too_early: 409,
  cooling_off_over: 409,
  no_price_yet: 409,
  price_changed: 409,
  large_saving_unconfirmed: 409,
  payment_pending: 409,
  card_refused: 402,
  refund_too_large: 409,
  guarantee_over: 409,
  claim_already_open: 409,
  already_reviewed: 409,

  checklist_incomplete: 422,
  answers_conflict: 409,
  pictures_missing: 409,

  file_too_large: 413,
  too_many_pixels: 413,
  not_a_picture: 415,
  heic_picture: 415,
  too_many_photos_here: 409,
  too_many_photos: 409,
  too_many_scans: 409,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ErrorDetails = v.object({
  /** With `invalid_input`: the cause for each field, by dotted path. */
  fields: v.optional(v.record(v.string(), v.string())),
  /** With a 429. */
  retryAfterSeconds: v.optional(v.number()),
  /** With `rate_changed` and `price_changed`: the figures as they now stand. */
  rateBp: v.optional(v.number()),
  negotiatedCents: v.optional(v.number()),
  feeCents: v.optional(v.number()),
  /** With `checklist_incomplete` and `answers_conflict`: the checkpoints concerned. */
  codes: v.optional(v.array(v.string())),
});
export type ErrorDetails = v.InferOutput<typeof ErrorDetails>;

export const ErrorBody = v.object({
  error: v.object({
    code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
    details: v.optional(ErrorDetails),
  }),
});
export type ErrorBody = v.InferOutput<typeof ErrorBody>;

/** A call that failed. `unreachable` means that no answer came from Vigie, so it may have worked. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode | 'unreachable',
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }

  /** The server has looked at the request and said no: sending it again will not help. */
  get isFinal(): boolean {
    if (this.code === 'unreachable' || this.code === 'unauthenticated') return false;
    const status = ERROR_STATUS[this.code];
    return status < 500 && status !== 429;
  }
}
