import { createTaskQueue } from "../async/taskQueue";
import type { UserScope } from "../session/userScope";
import { type ChangeQueue, createChangeQueue } from "./changeQueue";
import type { MessageChange } from "./messageChange";
import {
  createOptimisticUpdates,
  type OptimisticUpdates,
} from "./optimisticUpdates";
import { sendChange } from "./sendChange";

interface MessageSync {
  updates: OptimisticUpdates;
  queue: ChangeQueue;
  /** For a change that needs a connection: any failure rolls back and rejects. */
  runChange(change: MessageChange): Promise<void>;
}

export function createMessageSync({
  api,
  queryClient,
  storage,
}: Pick<UserScope, "api" | "queryClient" | "storage">): MessageSync {
  const updates = createOptimisticUpdates(queryClient);
  const queue = createChangeQueue(storage, updates, (change) =>
    sendChange(api, change),
  );
  // An Undo must not overtake the move that it reverts.
  const runInOrder = createTaskQueue();

  async function runChange(change: MessageChange): Promise<void> {
    const update = updates.beginUpdate(change);
    try {
      await runInOrder(() => sendChange(api, change));
    } catch (error) {
      update.rollBackUpdate();
      throw error;
    }
    update.commitUpdate();
  }

  return { updates, queue, runChange };
}
