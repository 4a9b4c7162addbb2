import type { CrashReporter } from "../platform/crashReporter";
import { isTransientError, toAppError } from "./AppError";
import { ERROR_TABLE } from "./errorTable";

/** Reports defects. A refusal or a bad connection is not one. */
export function reportError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  const appError = toAppError(error);
  const isExpected =
    isTransientError(appError) && appError.code !== "storage_failed";
  if (appError.problem || isExpected) return;
  crashReporter.recordError(
    ERROR_TABLE[appError.code].supportCode,
    appError.cause ?? appError,
  );
}
