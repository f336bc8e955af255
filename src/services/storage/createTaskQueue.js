/** Returns enqueue(task), which starts `task` after all earlier tasks have settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => {});
    return result;
  };
}
