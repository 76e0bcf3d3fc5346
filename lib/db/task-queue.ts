export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time. A task that awaits another task of the same queue deadlocks. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller handles the rejection through `result`.
    tail = result.catch(() => undefined);
    return result;
  };
}
