import {useState} from 'react';

/**
 * Keeps the first defined `value`, so that a refetch never resets an open form.
 *
 * @template T
 * @param {T | undefined} value
 * @returns {T | undefined}
 */
export const useFirstValue = value => {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) {
    setFirstValue(value);
  }
  return firstValue ?? value;
};
