/**
 * Returns a function that runs asynchronous operations one at a time, in call
 * order. A rejection reaches only that operation's caller.
 *
 * @returns {<T>(operation: () => Promise<T>) => Promise<T>}
 */
export const createSerialExecutor = () => {
  let lastOperation = Promise.resolve();

  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
};
