import {
  ERROR_STATUSES,
  type ErrorCode,
  type FieldErrorCode,
} from "./errorCodes.js";

export interface FieldError {
  field: string;
  code: FieldErrorCode;
  message: string;
}

interface ProblemExtensions {
  fieldErrors?: FieldError[];
  missingIds?: string[];
  sentAt?: Date;
  retryAfterSeconds?: number;
}

/** A refusal whose `code` and `detail` are returned to the caller. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
    this.name = "ApiError";
    this.status = ERROR_STATUSES[code];
  }
}

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const detail = fieldErrors
    .map(({ field, message }) => `${field}: ${message}`)
    .join("; ");
  return new ApiError("validation_failed", detail, { fieldErrors });
}

export function createFieldError(
  field: string,
  code: FieldErrorCode,
  message: string,
): ApiError {
  return createValidationError([{ field, code, message }]);
}

/** The same for a resource that is missing and one that is someone else's. */
export function createNotFoundError(
  resource: "mailbox" | "folder" | "message" | "attachment",
): ApiError {
  return new ApiError(`${resource}_not_found`, `No ${resource} has this id.`);
}
