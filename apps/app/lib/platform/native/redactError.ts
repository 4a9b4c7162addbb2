/** A Hermes frame: "at name (address at file:1:2)" or "at name (native)". */
const STACK_FRAME =
  /^\s+at [\w$.<>?]+ \((?:native|(?:address at )?\S+:\d+:\d+)\)$/;

function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || !error.stack) return [];
  // The stack starts with the message, whose lines can resemble frames.
  const messageLines = new Set(String(error.message).split("\n"));
  return error.stack
    .split("\n")
    .filter((line) => STACK_FRAME.test(line) && !messageLines.has(line));
}

/** A new error with `code` as its message, and only the frames of `error`. */
export function redactError(code: string, error: unknown): Error {
  const redactedError = new Error(code);
  const frames = getStackFrames(error);
  if (frames.length > 0) {
    redactedError.stack = [`Error: ${code}`, ...frames].join("\n");
  }
  return redactedError;
}
