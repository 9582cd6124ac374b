// Runs synchronous tasks one per animation frame, so that a batch never blocks a touch for long.

const pendingTasks = new Set();
let frameId = null;

function scheduleNextTask() {
  if (frameId !== null || pendingTasks.size === 0) return;
  frameId = requestAnimationFrame(() => {
    const [task] = pendingTasks;
    pendingTasks.delete(task);
    frameId = null;
    task();
    scheduleNextTask();
  });
}

/** Returns a function that cancels `task` if it has not run yet. */
export function enqueueFrameTask(task) {
  pendingTasks.add(task);
  scheduleNextTask();
  return () => {
    pendingTasks.delete(task);
    if (pendingTasks.size > 0 || frameId === null) return;
    cancelAnimationFrame(frameId);
    frameId = null;
  };
}
