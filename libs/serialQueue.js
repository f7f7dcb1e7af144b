/** Returns a function that runs async operations one after another, also after a rejection. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(runOperation) {
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  };
}
