const pendingTasks = new Set();
let frameRequestId = null;
let postponementTimer = null;

function runNextTask() {
  if (postponementTimer !== null) {
    frameRequestId = requestAnimationFrame(runNextTask);
    return;
  }
  const [task] = pendingTasks;
  pendingTasks.delete(task);
  if (pendingTasks.size > 0) frameRequestId = requestAnimationFrame(runNextTask);
  task();
}

/** Queues `task` to run in a display frame of its own. Returns a function that cancels it. */
export function scheduleFrameTask(task) {
  if (pendingTasks.size === 0) frameRequestId = requestAnimationFrame(runNextTask);
  pendingTasks.add(task);

  return () => {
    pendingTasks.delete(task);
    if (pendingTasks.size === 0) cancelAnimationFrame(frameRequestId);
  };
}

/** Runs no task for the next `delayMs`. */
export function postponeFrameTasks(delayMs) {
  clearTimeout(postponementTimer);
  postponementTimer = setTimeout(() => {
    postponementTimer = null;
  }, delayMs);
}
