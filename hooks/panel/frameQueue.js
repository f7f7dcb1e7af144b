const pendingTasks = new Set();
let frameRequestId = null;

function runNextTask() {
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
