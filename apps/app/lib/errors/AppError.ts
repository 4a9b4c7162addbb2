import type { ErrorCode, Problem } from "../api/generated/schema";

type ClientErrorCode =
  | "no_connection"
  | "timeout"
  | "cancelled"
  | "unexpected"
  | "storage_failed"
  | "file_not_displayable"
  | "download_failed"
  | "upload_failed"
  | "share_failed"
  | "picker_failed"
  | "push_failed"
  | "file_missing"
  | "file_password_wrong"
  | "attachment_limit_exceeded"
  | "send_interrupted"
  | "link_failed"
  | "message_not_cached"
  | "no_writable_calendar"
  | "calendar_failed"
  | "biometrics_failed"
  | "pin_attempts_exceeded";

export type AppErrorCode = ErrorCode | ClientErrorCode;

interface AppErrorOptions {
  cause?: unknown;
  problem?: Problem;
}

/** Its message is only the code, so that it cannot hold post. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** The server's response, if the server refused the request. */
  readonly problem: Problem | undefined;

  constructor(code: AppErrorCode, { cause, problem }: AppErrorOptions = {}) {
    super(code, { cause });
    this.name = "AppError";
    this.code = code;
    this.problem = problem;
  }
}

export function toAppError(
  error: unknown,
  fallbackCode: AppErrorCode = "unexpected",
): AppError {
  if (error instanceof AppError) return error;
  return new AppError(fallbackCode, { cause: error });
}

export function hasErrorCode(
  error: unknown,
  ...codes: AppErrorCode[]
): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** No response arrived, so the server may or may not have acted. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "no_connection", "timeout");
}

/** The server did not accept the token. */
export function isAuthenticationError(error: unknown): boolean {
  return hasErrorCode(
    error,
    "unauthenticated",
    "token_expired",
    "session_revoked",
  );
}

/** The same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    isAuthenticationError(error) ||
    hasErrorCode(
      error,
      "cancelled",
      // Also when iOS locks the keychain during a token renewal.
      "storage_failed",
      "rate_limited",
      "internal_error",
      "service_unavailable",
    )
  );
}
