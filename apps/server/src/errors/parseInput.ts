import type { z } from "zod";

import { createValidationError } from "./ApiError.js";
import { FIELD_ERROR_CODES, type FieldErrorCode } from "./errorCodes.js";

const REPORTED_ISSUE_COUNT = 20;

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.code === "custom") {
    const code: unknown = issue.params?.code;
    return FIELD_ERROR_CODES.find((known) => known === code) ?? "invalid";
  }
  if (issue.code === "too_big" && issue.origin === "array") return "too_many";
  if (issue.code === "too_big" && issue.origin === "string") return "too_long";
  const isMissing = issue.input === undefined || issue.input === null;
  return isMissing || issue.input === "" ? "required" : "invalid";
}

/**
 * Parses `input`, or throws `validation_failed`. A refinement names its field
 * error code as `params: { code }`.
 */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.slice(0, REPORTED_ISSUE_COUNT).map((issue) => ({
      field: issue.path.join("."),
      code: getFieldErrorCode(issue),
      message: issue.message,
    })),
  );
}
