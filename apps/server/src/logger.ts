import { type DestinationStream, type Logger, pino } from "pino";

import type { Config } from "./config.js";

interface LoggedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: LoggedError;
}

/** Omits the message, which can quote a letter, a token or a national ID. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? String(error.code) : undefined,
    frames:
      error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error as `logger.error({ error }, "What failed")`. */
export function createLogger(
  level: Config["logLevel"],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
