/** Returns `enqueueTask(task)`, which runs async tasks one at a time. A rejected task does not block later ones. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    lastTask = result.catch(() => {});
    return result;
  };
}

/** Returns `enqueueTask(key, task)`, which keeps one task queue per key. */
export function createKeyedTaskQueue() {
  const queuesByKey = new Map();
  return function enqueueTask(key, task) {
    if (!queuesByKey.has(key)) {
      queuesByKey.set(key, createTaskQueue());
    }
    return queuesByKey.get(key)(task);
  };
}
