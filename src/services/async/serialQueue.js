/** Returns `runSerially(task)`, which starts each task after the previous one has settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
