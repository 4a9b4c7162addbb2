import { toAppError } from "../errors/AppError";
import type { SessionContext } from "./sessionState";

/** The tasks only use the device's storage, so that is what a failure means. */
export function createTaskQueue(): SessionContext["runExclusive"] {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task).catch((error: unknown) => {
      throw toAppError(error, "storage_failed");
    });
    lastTask = result.catch(() => undefined);
    return result;
  };
}
