import type { AppErrorCode } from "./AppError";

export type NextStep = "retry" | "signIn" | "contactSupport";

interface ErrorEntry {
  /** Users quote it to support, so it never changes its meaning. */
  supportCode: string;
  nextStep: NextStep;
}

/** The sentences are in the `errors` translations, under the same codes. */
export const ERROR_TABLE: Record<AppErrorCode, ErrorEntry> = {
  no_connection: { supportCode: "NET-01", nextStep: "retry" },
  timeout: { supportCode: "NET-02", nextStep: "retry" },
  cancelled: { supportCode: "NET-03", nextStep: "retry" },
  sign_in_failed: { supportCode: "AUTH-01", nextStep: "retry" },
  sign_in_expired: { supportCode: "AUTH-02", nextStep: "retry" },
  national_id_missing: { supportCode: "AUTH-03", nextStep: "contactSupport" },
  eid_unavailable: { supportCode: "AUTH-04", nextStep: "retry" },
  unauthenticated: { supportCode: "AUTH-05", nextStep: "signIn" },
  token_expired: { supportCode: "AUTH-06", nextStep: "signIn" },
  session_revoked: { supportCode: "AUTH-07", nextStep: "signIn" },
  pin_attempts_exceeded: { supportCode: "AUTH-08", nextStep: "signIn" },
  device_blocked: { supportCode: "DEVICE-01", nextStep: "signIn" },
  device_not_found: { supportCode: "DEVICE-02", nextStep: "signIn" },
  storage_failed: { supportCode: "DEVICE-03", nextStep: "retry" },
  biometrics_failed: { supportCode: "DEVICE-04", nextStep: "retry" },
  link_failed: { supportCode: "DEVICE-05", nextStep: "contactSupport" },
  push_failed: { supportCode: "DEVICE-06", nextStep: "retry" },
  read_only_access: { supportCode: "MAIL-01", nextStep: "contactSupport" },
  mailbox_not_found: { supportCode: "MAIL-02", nextStep: "contactSupport" },
  message_not_found: { supportCode: "MAIL-03", nextStep: "contactSupport" },
  message_not_cached: { supportCode: "MAIL-04", nextStep: "retry" },
  message_already_sent: { supportCode: "MAIL-05", nextStep: "contactSupport" },
  message_not_in_trash: { supportCode: "MAIL-06", nextStep: "contactSupport" },
  reply_not_allowed: { supportCode: "MAIL-07", nextStep: "contactSupport" },
  send_interrupted: { supportCode: "MAIL-08", nextStep: "retry" },
  folder_not_found: { supportCode: "FOLDER-01", nextStep: "contactSupport" },
  system_folder: { supportCode: "FOLDER-02", nextStep: "contactSupport" },
  attachment_not_found: { supportCode: "FILE-01", nextStep: "contactSupport" },
  attachment_too_large: { supportCode: "FILE-02", nextStep: "contactSupport" },
  attachment_type_not_allowed: {
    supportCode: "FILE-03",
    nextStep: "contactSupport",
  },
  attachment_password_protected: {
    supportCode: "FILE-04",
    nextStep: "contactSupport",
  },
  attachment_empty: { supportCode: "FILE-05", nextStep: "contactSupport" },
  file_not_displayable: { supportCode: "FILE-06", nextStep: "retry" },
  download_failed: { supportCode: "FILE-07", nextStep: "retry" },
  upload_failed: { supportCode: "FILE-08", nextStep: "retry" },
  share_failed: { supportCode: "FILE-09", nextStep: "retry" },
  picker_failed: { supportCode: "FILE-10", nextStep: "retry" },
  file_missing: { supportCode: "FILE-11", nextStep: "contactSupport" },
  file_password_wrong: { supportCode: "FILE-12", nextStep: "retry" },
  attachment_limit_exceeded: {
    supportCode: "FILE-13",
    nextStep: "contactSupport",
  },
  no_writable_calendar: { supportCode: "CAL-01", nextStep: "retry" },
  calendar_failed: { supportCode: "CAL-02", nextStep: "retry" },
  validation_failed: { supportCode: "REQUEST-01", nextStep: "contactSupport" },
  rate_limited: { supportCode: "REQUEST-02", nextStep: "retry" },
  request_too_large: { supportCode: "REQUEST-03", nextStep: "contactSupport" },
  malformed_request: { supportCode: "REQUEST-04", nextStep: "contactSupport" },
  unsupported_media_type: {
    supportCode: "REQUEST-05",
    nextStep: "contactSupport",
  },
  route_not_found: { supportCode: "REQUEST-06", nextStep: "contactSupport" },
  internal_error: { supportCode: "SERVER-01", nextStep: "retry" },
  service_unavailable: { supportCode: "SERVER-02", nextStep: "retry" },
  unexpected: { supportCode: "APP-01", nextStep: "retry" },
};

export function isAppErrorCode(code: unknown): code is AppErrorCode {
  return typeof code === "string" && Object.hasOwn(ERROR_TABLE, code);
}
