import { STATUS_CODES } from "node:http";

import type { ErrorRequestHandler } from "express";
import { DatabaseError } from "pg";
import type { Logger } from "pino";

import { ApiError } from "../errors/ApiError.js";

// SQLSTATEs for NUL in text and in JSON.
const NUL_CHARACTER_STATES = ["22021", "22P05"];

/** Express and its body parsers put the status of a client's fault on the error. */
function getHttpStatus(error: unknown): number {
  return error instanceof Error && "status" in error
    ? Number(error.status)
    : 500;
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (
    error instanceof DatabaseError &&
    NUL_CHARACTER_STATES.includes(error.code ?? "")
  ) {
    return new ApiError(
      "malformed_request",
      "Text must not contain a NUL character.",
    );
  }
  const status = getHttpStatus(error);
  if (status === 413) {
    return new ApiError(
      "request_too_large",
      "The request body exceeds this route's size limit.",
    );
  }
  if (status === 415) {
    return new ApiError(
      "unsupported_media_type",
      "The charset or Content-Encoding is not supported.",
    );
  }
  if (status < 500) {
    return new ApiError(
      "malformed_request",
      "The request's URL or body cannot be parsed.",
    );
  }
  return new ApiError(
    "internal_error",
    "The server failed to handle the request.",
  );
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, extensions } = convertToApiError(error);
    response.locals.errorCode = code;
    if (status >= 500) logger.error({ error }, "Request failed");
    if (response.headersSent) {
      // Only a broken connection tells the client that the body is incomplete.
      response.destroy();
      return;
    }
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    if (extensions.retryAfterSeconds) {
      response.set("Retry-After", String(extensions.retryAfterSeconds));
    }
    response
      .status(status)
      .type("application/problem+json")
      .json({
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
        ...extensions,
      });
  };
}
