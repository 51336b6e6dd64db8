/**
 * @template Value
 * @param {Value} initialValue
 */
export const createObservable = initialValue => {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    /** @param {Value} nextValue */
    setValue: nextValue => {
      value = nextValue;
      [...listeners].forEach(listener => listener(value));
    },
    /** @param {(value: Value) => void} listener */
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
