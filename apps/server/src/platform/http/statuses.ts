const STATUS_BY_CODE: Record<string, number> = {
  signed_out: 401,

  forbidden: 403,

  no_customer: 404,
  no_rate: 404,
  not_built: 404,
  not_found: 404,

  attachment_gone: 409,
  id_taken: 409,
  key_reused: 409,
  rate_far_off: 409,
  same_money: 409,
  several_matches: 409,
  stale_version: 409,
  wrong_state: 409,

  file_too_large: 413,
  no_room_for_files: 413,
  too_large: 413,

  damaged_pdf: 415,
  password_protected_pdf: 415,
  too_complex_pdf: 415,
  wrong_content_type: 415,
  wrong_file_type: 415,

  locked: 423,

  rate_limited: 429,
  resend_too_soon: 429,

  server_error: 500,

  busy: 503,
  code_not_sent: 503,
  files_unavailable: 503,
  unavailable: 503,
};

/** The HTTP status for the code of a Refusal or a RuleError. Any code not listed is bad input or a broken rule. */
export const statusOf = (code: string): number => STATUS_BY_CODE[code] ?? 422;
