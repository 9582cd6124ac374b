// Runs asynchronous tasks one after another.

/** Returns `enqueueTask(task)`, which settles as the task does. A rejection stops no later task. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // Holds neither the value nor the error of the task.
    lastTask = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
