import type { NextFunction, Request, Response } from "express";

import type {
  ErrorCode,
  FieldError,
  Problem,
} from "../../apps/app/lib/api/generated/schema";
import { APP_ERROR_STATUSES } from "../../apps/server/src/errors/errorCodes";

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, extensions: Partial<Problem> = {}) {
    super(code);
    this.problem = {
      code,
      title: code,
      detail: code,
      status: APP_ERROR_STATUSES[code],
      ...extensions,
    };
  }
}

export function createFieldError(
  field: string,
  code: FieldError["code"],
): ProblemError {
  return new ProblemError("validation_failed", {
    fieldErrors: [{ field, code, message: code }],
  });
}

export function sendProblem(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (!(error instanceof ProblemError)) return next(error);
  response
    .status(error.problem.status)
    .type("application/problem+json")
    .json(error.problem);
}
