/**
 * Calls `listener` with the selected value now, and whenever it changes.
 *
 * @template Value
 * @param {import('@reduxjs/toolkit').Store} store
 * @param {(state: object) => Value} selectValue
 * @param {(value: Value, previousValue: Value | undefined) => void} listener
 * @returns {() => void} The unsubscribe function.
 */
export const observeStore = (store, selectValue, listener) => {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
  listener(value, undefined);
  return unsubscribe;
};
