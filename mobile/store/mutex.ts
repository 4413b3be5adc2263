/** Runs `task` after every earlier task has settled. Not reentrant. */
export type RunExclusive = <T>(task: () => Promise<T>) => Promise<T>;

export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
