import { createTaskQueue, type EnqueueTask } from "./taskQueue";

export type EnqueueKeyedTask = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Tasks with the same key run one at a time, in order, also after a failure. */
export function createKeyedQueue(): EnqueueKeyedTask {
  const queues = new Map<string, EnqueueTask>();
  return (key, task) => {
    const enqueue = queues.get(key) ?? createTaskQueue();
    queues.set(key, enqueue);
    return enqueue(task);
  };
}
