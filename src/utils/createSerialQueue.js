/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. */
export function createSerialQueue() {
  let previousTask = Promise.resolve();

  return function enqueue(task) {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
