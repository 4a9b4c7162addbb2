import { AppError } from "../errors/AppError";
import { isAppErrorCode } from "../errors/errorTable";
import type { Problem } from "./generated/schema";

function isProblem(body: unknown): body is Problem {
  return (
    typeof body === "object" &&
    body !== null &&
    "code" in body &&
    isAppErrorCode(body.code)
  );
}

/** A response without a known problem comes from a proxy or a newer server. */
export function createResponseError(status: number, body: unknown): AppError {
  if (isProblem(body)) return new AppError(body.code, { problem: body });
  if (status === 413) return new AppError("request_too_large");
  if (status === 429) return new AppError("rate_limited");
  return new AppError(status >= 500 ? "service_unavailable" : "unexpected");
}
