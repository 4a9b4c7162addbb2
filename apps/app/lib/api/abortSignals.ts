import { AppError } from "../errors/AppError";

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError("cancelled");
}

/**
 * Runs `task` with a signal that aborts when any of `signals` does, and then
 * rejects at once. React Native has no `AbortSignal.any`.
 */
export async function runAbortable<Result>(
  signals: (AbortSignal | undefined)[],
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signals.some((signal) => signal?.aborted)) {
    throw new AppError("cancelled");
  }
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const cancellation = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () =>
      reject(new AppError("cancelled")),
    );
  });

  for (const signal of signals) signal?.addEventListener("abort", abortTask);
  try {
    return await Promise.race([cancellation, task(controller.signal)]);
  } finally {
    for (const signal of signals) {
      signal?.removeEventListener("abort", abortTask);
    }
  }
}
