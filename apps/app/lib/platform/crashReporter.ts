export interface CrashReporter {
  /**
   * Reports `code` and the stack frames of `error`. The error's message and
   * properties never leave the device, because they can hold post. The
   * reporter records uncaught errors and unhandled rejections by itself, in
   * the same way.
   */
  recordError(code: string, error?: unknown): void;
}
