/** Returns a function that runs async tasks one at a time, in the order of their submission. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    // The caller receives a rejection through `result`. It must not stop later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
