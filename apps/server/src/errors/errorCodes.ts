/** Codes that the app can receive, with their HTTP status. */
export const APP_ERROR_STATUSES = {
  malformed_request: 400,
  sign_in_failed: 400,
  sign_in_expired: 400,
  national_id_missing: 400,
  unauthenticated: 401,
  token_expired: 401,
  session_revoked: 401,
  device_blocked: 403,
  read_only_access: 403,
  route_not_found: 404,
  device_not_found: 404,
  mailbox_not_found: 404,
  folder_not_found: 404,
  message_not_found: 404,
  attachment_not_found: 404,
  message_already_sent: 409,
  message_not_in_trash: 409,
  reply_not_allowed: 409,
  system_folder: 409,
  request_too_large: 413,
  attachment_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  attachment_type_not_allowed: 422,
  attachment_password_protected: 422,
  attachment_empty: 422,
  rate_limited: 429,
  internal_error: 500,
  eid_unavailable: 502,
  service_unavailable: 503,
} as const;

/** Codes that only the authority API returns, with their HTTP status. */
const INTEGRATION_ERROR_STATUSES = {
  memo_malformed: 400,
  api_key_invalid: 401,
  sender_mismatch: 403,
  inbox_entry_not_found: 404,
  message_uuid_conflict: 409,
  message_type_not_supported: 422,
} as const;

export const ERROR_STATUSES = {
  ...APP_ERROR_STATUSES,
  ...INTEGRATION_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const FIELD_ERROR_CODES = [
  "required",
  "invalid",
  "too_long",
  "too_many",
  "too_large",
  "name_taken",
  "unknown_recipient",
  "recipient_accepts_no_messages",
  "recipient_must_be_authority",
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
