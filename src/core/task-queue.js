/** Returns `enqueueTask(task)`, which runs async tasks one at a time. A rejected task does not block later ones. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    lastTask = result.catch(() => {});
    return result;
  };
}
