/** Return a function that runs each task after the previous one has settled. */
export function createSerialQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastRun = Promise.resolve();
  return function enqueueTask(task) {
    lastRun = lastRun.then(task, task);
    return lastRun;
  };
}
