type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the previous one has settled. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
