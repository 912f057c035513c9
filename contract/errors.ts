/** Each stable error word, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  unauthorized: 401,
  wrong_code: 401,
  code_expired: 401,
  not_enrolled: 403,
  forbidden: 403,
  left_company: 403,
  read_only: 403,
  not_found: 404,
  not_enough_points: 409,
  out_of_stock: 409,
  no_cashback: 409,
  offer_expired: 409,
  rate_changed: 409,
  changed: 409,
  too_large: 413,
  invalid_input: 422,
  invalid_file: 422,
  idempotency_key_reused: 422,
  resend_too_soon: 429,
  too_many_attempts: 429,
  internal: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
