export type EnqueueTask = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Tasks with the same key run one at a time, in order, also after a failure. */
export function createKeyedQueue(): EnqueueTask {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    lastTasks.set(key, result);
    return result;
  };
}
